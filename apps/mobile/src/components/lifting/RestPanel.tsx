import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';

import { clockText } from '@/i18n/phrases/measures';
import { useIsTight, usePalette } from '@/theme';

import { Button, Column, IconButton, Row, Txt } from '../ui';

const STEP_SEC = 15;

interface Props {
  leftSec: number;
  totalSec: number;
  /** Names the set that follows. */
  next: string;
  onResize: (totalSec: number) => void;
  onSkip: () => void;
}

export function RestPanel({ leftSec, totalSec, next, onResize, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isTight = useIsTight();
  const time = clockText(leftSec);
  return (
    <Row gap="md" role="group" aria-label={t('lifting.rest.title')}>
      <View accessible role="timer" aria-label={t('lifting.rest.left', { time })}>
        {/* The ring's own clock stops in the background, so it is set from ours each second. */}
        <CountdownCircleTimer
          key={leftSec}
          duration={totalSec}
          initialRemainingTime={leftSec}
          size={76}
          strokeWidth={6}
          colors={palette.coral.mark as ColorHex}
          trailColor={palette.line as ColorHex}
        >
          {() => (
            <Txt as="heading" maxFontSizeMultiplier={1.2}>
              {time}
            </Txt>
          )}
        </CountdownCircleTimer>
      </View>
      <Column grow gap="xs">
        {!isTight && (
          <Txt as="strong" numberOfLines={1}>
            {next}
          </Txt>
        )}
        <Row>
          <Button
            kind="outline"
            grow={isTight}
            repeats
            label={t('lifting.rest.shorter')}
            spokenLabel={t('lifting.rest.shorterSpoken')}
            onPress={() => onResize(totalSec - STEP_SEC)}
          />
          <Button
            kind="outline"
            grow={isTight}
            repeats
            label={t('lifting.rest.longer')}
            spokenLabel={t('lifting.rest.longerSpoken')}
            onPress={() => onResize(totalSec + STEP_SEC)}
          />
          {isTight ? (
            <IconButton
              filled
              icon="play-skip-forward"
              label={t('lifting.rest.skip')}
              onPress={onSkip}
            />
          ) : (
            <Button grow kind="outline" label={t('lifting.rest.skip')} onPress={onSkip} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

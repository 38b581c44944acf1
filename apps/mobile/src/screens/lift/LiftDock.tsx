import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RestPanel } from '@/components/lifting/RestPanel';
import { Button, Row } from '@/components/ui';
import { restLengthsOf, restSecAfter } from '@/domain/logging/rest';
import { useProfile } from '@/hooks/useAthlete';
import { useSecondsUntil } from '@/hooks/useWorkout';
import { resizeRest, skipRest, useRestTimer } from '@/store/restTimer';

import type { SetEntry } from './useSetEntry';

/** The second half of a double tap lands within this time, on whatever took the button's place. */
const DOUBLE_TAP_MS = 400;

/** It waits out of sight with the coming rest drawn, so that a finished set only has to show it. */
function Resting({ comingSec, onSkip }: { comingSec: number; onSkip: () => void }): ReactElement {
  const endsAt = useRestTimer((state) => state.endsAt);
  const totalSec = useRestTimer((state) => state.totalSec) || comingSec;
  const untilEnd = Math.max(0, useSecondsUntil(endsAt));
  const leftSec = endsAt === null ? totalSec : Math.min(totalSec, untilEnd);
  return <RestPanel leftSec={leftSec} totalSec={totalSec} onResize={resizeRest} onSkip={onSkip} />;
}

interface Props {
  entry: SetEntry;
  exercise?: string;
  /** Whether to draw the coming rest ahead of its start. */
  drawsAhead: boolean;
  onFinish: () => void;
}

export function LiftDock({ entry, exercise = '', drawsAhead, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const resting = useRestTimer((state) => state.endsAt !== null);
  const comingSec = restSecAfter(exercise, restLengthsOf(useProfile()));
  const [settling, setSettling] = useState(false);
  useEffect(() => {
    if (!settling) return;
    const timer = setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settling]);

  const once = (act: () => unknown) => (): void => {
    Keyboard.dismiss();
    if (act() !== false) setSettling(true);
  };

  return (
    <View style={settling && styles.settling}>
      {entry.index === undefined ? (
        <Button big glyph="flag" label={t('lifting.logger.finishLift')} onPress={once(onFinish)} />
      ) : (
        <>
          <View style={!resting && styles.hidden}>
            {(resting || drawsAhead) && <Resting comingSec={comingSec} onSkip={once(skipRest)} />}
          </View>
          <Row style={resting && styles.hidden}>
            <Button
              big
              kind="outline"
              label={t('lifting.logger.skip')}
              spokenLabel={t('lifting.logger.skipSet')}
              onPress={once(entry.skip)}
            />
            <Button
              big
              grow
              glyph="checkmark-circle-outline"
              label={t('lifting.logger.complete')}
              onPress={once(entry.complete)}
            />
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  settling: { pointerEvents: 'none' },
  hidden: { display: 'none' },
});

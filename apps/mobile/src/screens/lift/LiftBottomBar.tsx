import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { RestPanel } from '@/components/lifting/RestPanel';
import { Button, Column, Row, TapBlocker } from '@/components/ui';
import { useSecondsUntil } from '@/hooks/useWorkout';
import { setRestLength, skipRest, useRestTimer } from '@/store/restTimer';
import { useIsTight } from '@/theme';

import type { SetEntry } from './useSetEntry';

/** Where the rest's buttons were. A tap meant for them, as it runs out, would land on the page. */
const REST_AREA = { left: 0, right: 0, bottom: '100%', height: 90 } as const;

const closingKeyboard = (act: () => unknown) => (): void => {
  Keyboard.dismiss();
  act();
};

function Resting({ endsAt, next }: { endsAt: number; next: string }): ReactElement {
  const totalSec = useRestTimer((state) => state.totalSec);
  const leftSec = Math.min(totalSec, Math.max(0, useSecondsUntil(endsAt)));
  return (
    <RestPanel
      leftSec={leftSec}
      totalSec={totalSec}
      next={next}
      onResize={setRestLength}
      onSkip={closingKeyboard(skipRest)}
    />
  );
}

interface Props {
  entry: SetEntry;
  /** Names the set to do, while there is one. */
  next?: string;
  onFinish: () => void;
}

/** Complete set keeps its place during a rest, so that a set is always one tap. */
export function LiftBottomBar({ entry, next, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const restEndsAt = useRestTimer((state) => state.endsAt);
  const isRestOver = useRestTimer((state) => state.over);
  const isTight = useIsTight();
  if (!next) {
    return (
      <Button
        big
        icon="flag"
        label={t('lifting.logger.finishLift')}
        onPress={closingKeyboard(onFinish)}
      />
    );
  }
  return (
    <Column gap="sm">
      {restEndsAt !== null && <Resting endsAt={restEndsAt} next={next} />}
      <View>
        <Row>
          <Button
            big
            kind="outline"
            label={t('lifting.logger.skip')}
            spokenLabel={t('lifting.logger.skipSet')}
            onPress={closingKeyboard(entry.skip)}
          />
          <Button
            big
            grow
            icon={isTight ? undefined : 'checkmark-circle-outline'}
            label={t('lifting.logger.complete')}
            onPress={closingKeyboard(entry.complete)}
          />
        </Row>
        {isRestOver && <TapBlocker area={REST_AREA} />}
      </View>
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { RestPanel } from '@/components/lifting/RestPanel';
import { Button, Row, TapBlocker } from '@/components/ui';
import { useSecondsUntil } from '@/hooks/useWorkout';
import { setRestLength, skipRest, useRestTimer } from '@/store/restTimer';

import type { SetEntry } from './useSetEntry';

function Resting({ endsAt, onSkip }: { endsAt: number; onSkip: () => void }): ReactElement {
  const totalSec = useRestTimer((state) => state.totalSec);
  const leftSec = Math.min(totalSec, Math.max(0, useSecondsUntil(endsAt)));
  return (
    <RestPanel leftSec={leftSec} totalSec={totalSec} onResize={setRestLength} onSkip={onSkip} />
  );
}

interface Props {
  entry: SetEntry;
  onFinish: () => void;
}

function Controls({ entry, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const restEndsAt = useRestTimer((state) => state.endsAt);
  const closingKeyboard = (act: () => unknown) => (): void => {
    Keyboard.dismiss();
    act();
  };

  if (entry.index === undefined) {
    return (
      <Button
        big
        icon="flag"
        label={t('lifting.logger.finishLift')}
        onPress={closingKeyboard(onFinish)}
      />
    );
  }
  if (restEndsAt !== null)
    return <Resting endsAt={restEndsAt} onSkip={closingKeyboard(skipRest)} />;
  return (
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
        icon="checkmark-circle-outline"
        label={t('lifting.logger.complete')}
        onPress={closingKeyboard(entry.complete)}
      />
    </Row>
  );
}

export function LiftBottomBar(props: Props): ReactElement {
  const isRestOver = useRestTimer((state) => state.over);
  return (
    <View>
      <Controls {...props} />
      {/* A tap that was meant for Skip rest, as the rest runs out, would land on Complete set. */}
      {isRestOver && <TapBlocker />}
    </View>
  );
}

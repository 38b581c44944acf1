import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RestPanel } from '@/components/lifting/RestPanel';
import { Button, Row, TapBlocker } from '@/components/ui';
import { restLengthsOf, restSecAfter } from '@/domain/logging/rest';
import { useProfile } from '@/hooks/useAthlete';
import { useSecondsUntil } from '@/hooks/useWorkout';
import { setRestLength, skipRest, useRestTimer } from '@/store/restTimer';

import type { SetEntry } from './useSetEntry';

/** It waits out of sight with the coming rest drawn, so that a finished set only has to show it. */
function Resting({ comingSec, onSkip }: { comingSec: number; onSkip: () => void }): ReactElement {
  const endsAt = useRestTimer((state) => state.endsAt);
  const totalSec = useRestTimer((state) => state.totalSec) || comingSec;
  const untilEnd = Math.max(0, useSecondsUntil(endsAt));
  const leftSec = endsAt === null ? totalSec : Math.min(totalSec, untilEnd);
  return (
    <RestPanel leftSec={leftSec} totalSec={totalSec} onResize={setRestLength} onSkip={onSkip} />
  );
}

interface SwapProps {
  rest: ReactElement;
  children: ReactNode;
  /** Whether to draw the coming rest ahead of its start. */
  drawsAhead: boolean;
}

/** Both views are rendered by the parent, so the start of a rest renders neither again. */
function UnlessResting({ rest, children, drawsAhead }: SwapProps): ReactElement {
  const resting = useRestTimer((state) => state.endsAt !== null);
  return (
    <>
      <View style={!resting && styles.hidden}>{(resting || drawsAhead) && rest}</View>
      <Row style={resting && styles.hidden}>{children}</Row>
    </>
  );
}

interface Props extends Pick<SwapProps, 'drawsAhead'> {
  entry: SetEntry;
  exercise?: string;
  onFinish: () => void;
}

function Controls(props: Props): ReactElement {
  const { entry, exercise = '', drawsAhead, onFinish } = props;
  const { t } = useTranslation();
  const comingSec = restSecAfter(exercise, restLengthsOf(useProfile()));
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
  return (
    <UnlessResting
      drawsAhead={drawsAhead}
      rest={<Resting comingSec={comingSec} onSkip={closingKeyboard(skipRest)} />}
    >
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
    </UnlessResting>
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

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

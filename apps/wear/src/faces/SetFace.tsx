import { LIMITS } from '@rlt/records';
import type { LoadUnit, ShownSet } from '@rlt/watch';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepLoad } from '../load';
import { strings } from '../strings';
import { Dial, WatchButton, Line } from './parts';

interface Props {
  set: ShownSet;
  /** Without it the load is changed on the phone. */
  unit?: LoadUnit;
  height: number;
  onComplete: (set: ShownSet, reps: number) => void;
  onSkip: (set: ShownSet) => void;
}

/** Changing the load and skipping are rare, so they wait a scroll below. */
export function SetFace({ set: offered, unit, height, onComplete, onSkip }: Props): ReactElement {
  const [set, setSet] = useState(offered);
  const [reps, setReps] = useState(offered.reps);
  const loadKey = (label: string, sign: string, next?: ShownSet): ReactElement => (
    <WatchButton label={label} sign={sign} disabled={!next} onPress={() => setSet(next ?? set)} />
  );
  return (
    <>
      <Dial height={height}>
        <View>
          <Line look="accent">{offered.caption}</Line>
          <Line look="title" role="heading">
            {offered.name}
          </Line>
          <Line look="load">{set.load}</Line>
          {set.plates && <Line look="note">{set.plates}</Line>}
        </View>
        <View style={styles.stepper}>
          <WatchButton
            label={strings.fewer}
            sign="−"
            disabled={reps <= LIMITS.reps.min}
            onPress={() => setReps(reps - 1)}
          />
          <View
            accessible
            role="status"
            aria-label={`${reps} ${strings.reps}`}
            style={styles.count}
          >
            <Line look="figure">{reps}</Line>
            <Line look="note">{strings.reps}</Line>
          </View>
          <WatchButton
            label={strings.more}
            sign="+"
            disabled={reps >= LIMITS.reps.max}
            onPress={() => setReps(reps + 1)}
          />
        </View>
        <WatchButton main label={strings.complete} onPress={() => onComplete(set, reps)} />
      </Dial>
      <Dial height={height}>
        {unit && (
          <>
            <Line look="accent">{strings.load}</Line>
            <View style={styles.stepper}>
              {loadKey(strings.lighter, '−', stepLoad(set, -1, unit))}
              <View accessible role="status" aria-label={set.load} style={styles.load}>
                <Line look="title">{set.load}</Line>
              </View>
              {loadKey(strings.heavier, '+', stepLoad(set, 1, unit))}
            </View>
          </>
        )}
        <WatchButton label={strings.skipSet} onPress={() => onSkip(set)} />
      </Dial>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 60 },
  load: { minWidth: 76 },
});

import { LIMITS } from '@rlt/records';
import type { ShownSet } from '@rlt/watch';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { words } from '../words';
import { Key, Line } from './parts';

interface Props {
  set: ShownSet;
  onComplete: (reps: number) => void;
}

export function SetFace({ set, onComplete }: Props): ReactElement {
  const [reps, setReps] = useState(set.reps);
  return (
    <>
      <View>
        <Line look="accent">{set.caption}</Line>
        <Line look="title" role="heading">
          {set.name}
        </Line>
        <Line look="load">{set.load}</Line>
      </View>
      <View style={styles.stepper}>
        <Key
          label={words.fewer}
          sign="−"
          disabled={reps <= LIMITS.reps.min}
          onPress={() => setReps(reps - 1)}
        />
        <View accessible role="status" aria-label={`${reps} ${words.reps}`} style={styles.count}>
          <Line look="figure">{reps}</Line>
          <Line look="note">{words.reps}</Line>
        </View>
        <Key
          label={words.more}
          sign="+"
          disabled={reps >= LIMITS.reps.max}
          onPress={() => setReps(reps + 1)}
        />
      </View>
      <Key main label={words.complete} onPress={() => onComplete(reps)} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 60 },
});

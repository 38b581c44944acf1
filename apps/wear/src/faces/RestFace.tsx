import type { ShownSet } from '@rlt/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { words } from '../words';
import { Key, Line } from './parts';

interface Props {
  msLeft: number;
  next: ShownSet;
  onSkip: () => void;
}

export function RestFace({ msLeft, next, onSkip }: Props): ReactElement {
  const seconds = Math.ceil(msLeft / 1000);
  return (
    <>
      <View>
        <Line look="accent" role="heading">
          {words.rest}
        </Line>
        <View role="timer">
          <Line look="clock">{`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}</Line>
        </View>
        <Line look="note">{words.next(next.name)}</Line>
        <Line look="note">{`${next.reps} × ${next.load}`}</Line>
      </View>
      <Key label={words.skipRest} onPress={onSkip} />
    </>
  );
}

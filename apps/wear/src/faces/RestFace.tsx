import type { ShownSet } from '@rlt/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../strings';
import { WatchButton, Line } from './parts';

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
          {strings.rest}
        </Line>
        <View role="timer">
          <Line look="clock">{`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}</Line>
        </View>
        <Line look="note">{strings.next(next.name)}</Line>
        <Line look="note">{`${next.reps} × ${next.load}`}</Line>
        {next.plates && <Line look="note">{next.plates}</Line>}
      </View>
      <WatchButton label={strings.skipRest} onPress={onSkip} />
    </>
  );
}

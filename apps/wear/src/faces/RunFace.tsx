import type { ShownRun } from '@rlt/watch';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '../strings';
import { Dial, Line } from './parts';

interface Props {
  run: ShownRun;
  height: number;
  /** A lift follows, a screenful further down. */
  aboveLift: boolean;
}

export function RunFace({ run, height, aboveLift }: Props): ReactElement {
  return (
    <Dial height={height}>
      <Line look="title" role="heading" style={styles.title}>
        {run.title}
      </Line>
      {run.steps.map((step, index) => (
        <Line key={index} look="step">
          {step}
        </Line>
      ))}
      {aboveLift && <Line look="accent">{strings.liftBelow}</Line>}
    </Dial>
  );
}

// The dial is narrow near its top.
const styles = StyleSheet.create({ title: { maxWidth: 128 } });

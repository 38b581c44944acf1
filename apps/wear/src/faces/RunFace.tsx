import type { ShownRun } from '@rlt/watch';
import type { ReactElement } from 'react';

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
      <Line look="title" role="heading">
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

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { RACE_DISTANCES } from '@rlt/records';

import { chartPath, volumeSvg } from './volumeChart';

it.each(RACE_DISTANCES)(
  'the docs show today’s %s plans (redraw: tools/charts/main.ts)',
  (distance) => {
    const committed = readFileSync(resolve(__dirname, '../..', chartPath(distance)), 'utf8');
    expect(committed).toBe(volumeSvg(distance));
  },
);

// Redraws the volume charts of docs/plans.md from the catalogue. Run it from the project's root.
import { writeFileSync } from 'node:fs';

import { RACE_DISTANCES } from '@rlt/records';

import { chartPath, volumeSvg } from './volumeChart';

for (const distance of RACE_DISTANCES) writeFileSync(chartPath(distance), volumeSvg(distance));

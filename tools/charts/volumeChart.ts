import { RUN_LEVELS, type RaceDistance, type RunPlanTemplate } from '@rlt/records';

import { runPlansFor } from '@/data/runPlans';
import { longKmInWeek, weeklyKmOf } from '@/domain/running/volume';
import { planTitle } from '@/i18n/phrases/plans';
import { LIGHT } from '@/theme/palette';

const PANEL = { width: 280, plotWidth: 236, left: 32, top: 40, height: 150 };
const HEIGHT = 244;
const TICK_KM = 20;

const text = (x: number, y: number, words: string | number, attributes = ''): string =>
  `<text x="${x}" y="${y}"${attributes}>${words}</text>`;

function panel(plan: RunPlanTemplate, mostKm: number): string[] {
  const { left, top, height, plotWidth } = PANEL;
  const tenth = (value: number): number => Math.round(value * 10) / 10;
  const y = (km: number): number => tenth(top + height * (1 - km / mostKm));
  const slot = plotWidth / plan.weeks;

  const grid = Array.from({ length: mostKm / TICK_KM + 1 }, (_, i) => i * TICK_KM).flatMap((km) => [
    `<path d="M${left} ${y(km)}h${plotWidth}" stroke="${LIGHT.line}"/>`,
    text(left - 6, y(km) + 4, km, ' text-anchor="end"'),
  ]);
  const bars = weeklyKmOf(plan).flatMap((km, index) => {
    const x = tenth(left + slot * (index + 0.5));
    const longKm = longKmInWeek(plan, index + 1);
    const bar = (to: number, color: string): string =>
      `<path d="M${x} ${y(0)}V${y(to)}" stroke="${color}" stroke-width="${tenth(slot * 0.72)}"/>`;
    const label = index % 2 ? [] : [text(x, y(0) + 16, index + 1, ' text-anchor="middle"')];
    return [bar(km, LIGHT.grey.mark), bar(longKm, LIGHT.blue.mark), ...label];
  });
  const title = text(
    left,
    24,
    planTitle(plan, plan),
    ` font-weight="700" font-size="14" fill="${LIGHT.ink}"`,
  );
  return [title, ...grid, ...bars];
}

export const chartPath = (distance: RaceDistance): string =>
  `docs/charts/${distance.toLowerCase()}.svg`;

/** The longest plan of each level, side by side on one scale. */
export function volumeSvg(distance: RaceDistance): string {
  const plans = RUN_LEVELS.flatMap(
    (level) => runPlansFor(distance).find((plan) => plan.level === level) ?? [],
  );
  const mostKm = Math.ceil(Math.max(...plans.flatMap(weeklyKmOf)) / TICK_KM) * TICK_KM;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PANEL.width * plans.length} ${HEIGHT}" font-family="sans-serif" font-size="12" fill="${LIGHT.muted}">`,
    `<rect width="100%" height="100%" rx="14" fill="${LIGHT.card}"/>`,
    ...plans.flatMap((plan, index) => [
      `<g transform="translate(${index * PANEL.width} 0)">`,
      ...panel(plan, mostKm),
      '</g>',
    ]),
    text(
      PANEL.left,
      HEIGHT - 14,
      'Kilometres in each week, without the race. The blue part is the long run.',
    ),
    '</svg>\n',
  ].join('\n');
}

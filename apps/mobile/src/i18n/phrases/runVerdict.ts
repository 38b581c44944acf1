import type { RunVerdict } from '@/domain/running/runVerdict';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { distanceText, paceText } from './measures';

export function verdictText(verdict: RunVerdict, unit: DistanceUnit): string {
  const paces = 'pace' in verdict && {
    pace: paceText(verdict.pace, unit),
    asked: paceText(verdict.asked, unit),
  };
  switch (verdict.kind) {
    case 'cutShort':
    case 'longer':
      return t(`coaching.verdict.${verdict.kind}`, {
        distance: distanceText(verdict.km, unit),
        asked: distanceText(verdict.askedKm, unit),
      });
    case 'tooFast':
      return t(`coaching.verdict.tooFast.${verdict.type}`, { ...paces });
    case 'workout':
      return t(`coaching.verdict.${verdict.basis}.${verdict.side}`, { ...paces });
    case 'feltHard':
      return t('coaching.verdict.feltHard', { effort: verdict.effort });
    default:
      return t(`coaching.verdict.${verdict.kind}`);
  }
}

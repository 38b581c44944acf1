import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import type { BuildSuccess } from '@/domain/builder/enroll';
import type { DistanceUnit } from '@/domain/units/units';
import { buildWarningText } from '@/i18n/phrases/calendar';
import { shortfallText } from '@/i18n/phrases/planFit';

interface Props {
  built: Pick<BuildSuccess, 'shortfalls'> & Partial<Pick<BuildSuccess, 'warnings'>>;
  unit: DistanceUnit;
}

/** What the athlete should know of a plan before it is built. */
export function BuildNotices({
  built: { warnings = [], shortfalls },
  unit,
}: Props): ReactElement[] {
  return [
    ...warnings.map(buildWarningText),
    ...shortfalls.map((shortfall) => shortfallText(shortfall, unit)),
  ].map((message) => <Notice key={message} tone="warning" message={message} />);
}

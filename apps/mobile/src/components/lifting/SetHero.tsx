import type { LoggedSet } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBelowBar } from '@/domain/lifting/exercises';
import type { SetLine } from '@/domain/logging/setLines';
import type { WeightUnit } from '@/domain/units/units';
import { exerciseName, repsAtLoad, setText } from '@/i18n/phrases/lifting';

import { Column, Hero, Pill, Row, Txt } from '../ui';

interface Props {
  line: SetLine;
  lastTime: LoggedSet[];
  eased: boolean;
  skipAdvised: boolean;
  unit: WeightUnit;
}

export function SetHero({ line, lastTime, eased, skipAdvised, unit }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { planned, exercise, role, n, of } = line;
  if (!planned) return null;
  const notes = [
    planned.allOut && t('lifting.logger.allOut'),
    isBelowBar(planned, unit) && t('lifting.sets.belowBar'),
  ].filter(Boolean);
  return (
    <Hero label={t('lifting.logger.current')}>
      <Row wrap>
        <Pill hue="coral" label={t(`lifting.logger.position.${role}`, { n, of })} />
        {eased && <Pill hue="amber" label={t('lifting.logger.eased')} />}
        {planned.optional && <Pill hue="green" label={t('lifting.logger.topSet')} />}
        {skipAdvised && <Pill hue="amber" label={t('lifting.logger.skipAdvised')} />}
      </Row>
      <Column gap="xs">
        <Txt as="banner">{exerciseName(exercise)}</Txt>
        <Txt as="lead">{t('lifting.logger.planned', { set: setText(planned, unit) })}</Txt>
        {lastTime.length > 0 && (
          <Txt ink="muted">
            {t('lifting.logger.lastTime', { sets: repsAtLoad(lastTime, unit) })}
          </Txt>
        )}
        {notes.length > 0 && <Txt ink="muted">{notes.join(' ')}</Txt>}
      </Column>
    </Hero>
  );
}

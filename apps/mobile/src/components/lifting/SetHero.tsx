import type { LoggedSet } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetLine } from '@/domain/logging/setLines';
import type { WeightUnit } from '@/domain/units/units';
import { doneSetsText } from '@/i18n/phrases/gym';
import { exerciseName, setText } from '@/i18n/phrases/lifting';

import { Column, Hero, IconButton, Pill, Row, Txt } from '../ui';

interface Props {
  line: SetLine;
  lastTime: LoggedSet[];
  /** On an all-out set, the reps that would beat the recent best. */
  toBeat?: number;
  note?: string;
  eased: boolean;
  skipAdvised: boolean;
  unit: WeightUnit;
  onOptions: () => void;
}

/** A line may end between sets, but not inside "5 × 100 kg". */
const unbroken = (sets: string): string => sets.replace(/([^·,]) /g, '$1\u00a0');

export function SetHero(props: Props): ReactElement | null {
  const { line, lastTime, toBeat, note, eased, skipAdvised, unit, onOptions } = props;
  const { t } = useTranslation();
  const { planned, exercise, role, n, of } = line;
  if (!planned) return null;
  return (
    <Hero label={t('lifting.logger.current')}>
      <Row align="flex-start">
        <Column grow gap="sm">
          <Row wrap>
            <Pill hue="coral" label={t(`lifting.logger.position.${role}`, { n, of })} />
            {eased && <Pill hue="amber" label={t('lifting.logger.eased')} />}
            {planned.optional && <Pill hue="green" label={t('lifting.logger.topSet')} />}
            {skipAdvised && <Pill hue="amber" label={t('lifting.logger.skipAdvised')} />}
          </Row>
          <Txt as="banner" maxFontSizeMultiplier={1.2}>
            {exerciseName(exercise)}
          </Txt>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('gym.menu.openCurrent')}
          onPress={onOptions}
        />
      </Row>
      <Column gap="xs">
        <Txt as="lead">{t('lifting.logger.planned', { set: setText(planned, unit) })}</Txt>
        {planned.allOut && (
          <Txt>
            {t('lifting.logger.allOut')}
            {toBeat ? ` ${t('gym.set.toBeat', { count: toBeat })}` : ''}
          </Txt>
        )}
        {lastTime.length > 0 && (
          <Txt ink="muted">
            {t('lifting.logger.lastTime', { sets: unbroken(doneSetsText(lastTime, unit)) })}
          </Txt>
        )}
        {note ? (
          <Txt ink="amber" numberOfLines={2}>
            {note}
          </Txt>
        ) : null}
      </Column>
    </Hero>
  );
}

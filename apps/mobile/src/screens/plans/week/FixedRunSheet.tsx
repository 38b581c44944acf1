import type { FixedRun } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnRunFields, useOwnRunForm } from '@/components/running/OwnRunFields';
import { WeekdayChips } from '@/components/running/WeekdayChips';
import type { DistanceUnit } from '@/domain/units/units';

import { ItemSheet, type ItemProps } from './ItemSheet';

export function FixedRunSheet(props: ItemProps<FixedRun> & { unit: DistanceUnit }): ReactElement {
  const { t } = useTranslation();
  const [weekday, setWeekday] = useState(props.item.weekday);
  const form = useOwnRunForm(props.item, props.unit);
  const keep = form.submit((run) => props.onKeep({ ...run, weekday }));
  return (
    <ItemSheet {...props} title={t('week.fixed.edit')} onDone={keep}>
      <WeekdayChips single label={t('week.fixed.day')} chosen={[weekday]} onPress={setWeekday} />
      <OwnRunFields form={form} />
    </ItemSheet>
  );
}

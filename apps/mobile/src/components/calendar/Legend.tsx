import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DistanceUnit } from '@/domain/units/units';
import { spacing } from '@/theme';

import { Row, Txt } from '../ui';
import { SessionChip } from './SessionChip';
import { STATUS_STYLE, type SessionChipData } from './sessionChips';

const STATUSES = ['done', 'skipped', 'eased', 'pushed'] as const;

export function Legend({ unit }: { unit: DistanceUnit }): ReactElement {
  const { t } = useTranslation();
  const figure = t(`common.unit.${unit}`);
  const entries: [string, SessionChipData][] = [
    [t('calendar.legend.keyRun'), { hue: 'blue', solid: true, icons: [], figure }],
    [t('calendar.legend.easyRun'), { hue: 'blue', icons: [], figure }],
    [t('calendar.legend.legs'), { hue: 'coral', solid: true, icons: ['barbell'] }],
    [t('calendar.legend.upper'), { hue: 'coral', icons: ['barbell'] }],
    ...STATUSES.map((status): [string, SessionChipData] => {
      const { icon, ...look } = STATUS_STYLE[status];
      return [t(`today.tag.${status}`), { hue: 'blue', ...look, icons: [icon] }];
    }),
  ];
  return (
    <Row wrap role="group" aria-label={t('calendar.legend.label')} style={styles.legend}>
      {entries.map(([label, mark]) => (
        <Row key={label} gap="xs">
          <View style={styles.sample}>
            <SessionChip {...mark} />
          </View>
          <Txt as="note">{label}</Txt>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.md },
  sample: { width: 28 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DistanceUnit } from '@/domain/units/units';
import { space } from '@/theme';

import { Row, Txt } from '../ui';
import { MarkChip } from './MarkChip';
import { STANDING_LOOK, type Mark } from './marks';

const STANDINGS = ['done', 'skipped', 'eased', 'pushed'] as const;

export function Legend({ unit }: { unit: DistanceUnit }): ReactElement {
  const { t } = useTranslation();
  const figure = t(`common.unit.${unit}`);
  const entries: [string, Mark][] = [
    [t('calendar.legend.keyRun'), { hue: 'blue', solid: true, glyphs: [], figure }],
    [t('calendar.legend.easyRun'), { hue: 'blue', glyphs: [], figure }],
    [t('calendar.legend.legs'), { hue: 'coral', solid: true, glyphs: ['barbell'] }],
    [t('calendar.legend.upper'), { hue: 'coral', glyphs: ['barbell'] }],
    ...STANDINGS.map((standing): [string, Mark] => {
      const { glyph, ...look } = STANDING_LOOK[standing];
      return [t(`today.tag.${standing}`), { hue: 'blue', ...look, glyphs: [glyph] }];
    }),
  ];
  return (
    <Row wrap role="group" aria-label={t('calendar.legend.label')} style={styles.legend}>
      {entries.map(([label, mark]) => (
        <Row key={label} gap="hair">
          <View style={styles.sample}>
            <MarkChip {...mark} />
          </View>
          <Txt as="note">{label}</Txt>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.snug },
  sample: { width: 28 },
});

import type { Equipment } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ZodError } from 'zod';

import { stepValue } from '@/components/lifting/setDraft';
import { Button, Field, Notice, Row, Sheet, Stepper, Txt } from '@/components/ui';
import { putRecord } from '@/domain/records/recordSet';
import { useProfile, useUnits } from '@/hooks/useAthlete';
import { plateFigure } from '@/i18n/phrases/gym';
import { saveWithUndo } from '@/store/records';

import { equipmentForm, PAIRS } from './equipmentForm';

export function EquipmentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const user = useProfile();
  const unit = useUnits().weight;
  const unitName = t(`common.unit.${unit}`);
  const [form] = useState(() => equipmentForm(user?.equipment, unit));
  const [answers, setAnswers] = useState(form.answers);
  const [refusal, setRefusal] = useState<ZodError>();
  const errorAt = (path: string): string | undefined =>
    refusal?.issues.find((issue) => issue.path.join('.') === path)?.message;
  const setPairs = (row: number, text: string): void =>
    setAnswers({ ...answers, pairs: answers.pairs.map((old, at) => (at === row ? text : old)) });

  async function store(equipment: Equipment | undefined): Promise<void> {
    const edits = user ? [putRecord('User', { ...user, equipment })] : [];
    if (await saveWithUndo(edits, t('gym.equipment.saved'))) onClose();
  }

  function save(): void {
    const { data, error } = form.schema.safeParse(answers);
    setRefusal(error);
    if (data) void store(data);
  }

  const countError = errorAt('pairs');
  const actions = (
    <>
      {countError && <Notice tone="error" message={countError} />}
      <Button label={t('common.save')} onPress={save} />
      {user?.equipment && (
        <Button
          kind="link"
          label={t('gym.equipment.reset')}
          onPress={() => void store(undefined)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('gym.equipment.title')} onClose={onClose} actions={actions}>
      <Txt ink="muted">{t('gym.equipment.about')}</Txt>
      <Field
        label={t('gym.equipment.bar', { unit: unitName })}
        inputMode="decimal"
        value={answers.bar}
        error={errorAt('bar')}
        onChangeText={(bar) => setAnswers({ ...answers, bar })}
      />
      <Row wrap align="flex-start">
        {form.sizesKg.map((kg, row) => {
          const plate = t('common.amount', { value: plateFigure(kg, unit), unit: unitName });
          const pairs = answers.pairs[row] ?? '';
          return (
            <Row key={kg} style={styles.size}>
              <Stepper
                grow
                label={t('gym.equipment.pairs', { plate })}
                inputMode="numeric"
                value={pairs}
                error={errorAt(`pairs.${row}`)}
                onChangeText={(text) => setPairs(row, text)}
                onStep={(by) => setPairs(row, stepValue(pairs, by, PAIRS.max))}
              />
            </Row>
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ size: { flexGrow: 1, flexBasis: 136 } });

import { civilDate, type CivilDate } from '@rlt/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { FormField } from '@/components/forms/FormField';
import { Button, Card, DateField, Divider, Page, Txt } from '@/components/ui';
import { readTypedSleep } from '@/domain/files/table/amounts';
import {
  lastTypedMethod,
  typedReadingsOn,
  setTypedReadings,
  importedReadingsOn,
} from '@/domain/readings/edits';
import {
  hasReadings,
  isPlausibleReading,
  READING_FIELDS,
  type DatedReadings,
  type ReadingField,
} from '@/domain/readings/types';
import { useToday } from '@/hooks/useAthlete';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useHealthAccess, useHealthDays } from '@/hooks/useRecovery';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { readingText } from '@/i18n/phrases/recovery';
import { saveWithUndo } from '@/store/records';

import { goBack } from '../shell/goBack';
import { AccessNeededPage } from './AccessNeededPage';
import { HrvMethodRow } from './HrvMethodRow';
import { readingsTexts } from './readingsForm';
import { useReadingsForm } from './useReadingsForm';

export function ReadingsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const healthDays = useHealthDays();
  const access = useHealthAccess();
  const asked = useLocalSearchParams<{ date?: string }>().date;
  const opened = civilDate.safeParse(asked).data;
  // Until a day is chosen the form is for today, also after midnight.
  const [chosen, setChosen] = useState<CivilDate | undefined>(
    opened === today ? undefined : opened,
  );
  const date = chosen ?? today;
  const isValidDate = civilDate.safeParse(date).success && date <= today;
  const shownDay = isValidDate ? date : today;
  useLoadSpan({ from: shownDay, to: shownDay });

  const typed = typedReadingsOn(healthDays, shownDay);
  const { control, handleSubmit, setError, formState } = useReadingsForm(
    typed,
    lastTypedMethod(healthDays),
  );
  const { field: method } = useController({ control, name: 'hrvMethod' });
  const texts = useWatch({ control });
  const sleepMin = readTypedSleep(texts.sleepMin ?? '');
  const guard = useLeaveGuard(formState.isDirty);
  const title = t('recovery.form.title');
  if (access === 'denied') return <AccessNeededPage title={title} />;

  const others = importedReadingsOn(healthDays, date);
  const replaces = (field: ReadingField): boolean =>
    !!typed?.[field] && texts[field] !== readingsTexts(typed)[field];
  function hintFor(field: ReadingField): string | undefined {
    if (replaces(field)) {
      return t('recovery.form.replaces', { value: readingText(field, typed?.[field] ?? 0) });
    }
    const [value, source] = [others?.[field], others?.sources[field]];
    if (!value || !source) return undefined;
    return t('recovery.form.otherSource', {
      source: t(`recovery.source.${source}`),
      value: readingText(field, value),
    });
  }

  async function save(day: DatedReadings): Promise<void> {
    const edits = setTypedReadings(healthDays, day);
    const message = t(`recovery.form.${hasReadings(day) ? 'saved' : 'cleared'}`);
    if (edits.length === 0 || (await saveWithUndo(edits, message))) guard.leave(goBack);
  }

  const submit = handleSubmit(async ({ hrvMethod, ...values }) => {
    if (!isValidDate) return;
    if (typed || hasReadings(values))
      await save({ ...values, date, hrvMethod: hrvMethod ?? undefined });
    else setError('hrvMs', { message: t('recovery.form.needOne') }, { shouldFocus: true });
  });

  const bottomBar = (
    <Button
      label={t(READING_FIELDS.some(replaces) ? 'recovery.form.replace' : 'common.save')}
      busy={formState.isSubmitting}
      onPress={() => void submit()}
    />
  );
  return (
    <Page title={title} onBack={goBack} bottomBar={bottomBar}>
      <Txt ink="muted">{t('recovery.form.intro')}</Txt>
      <Card>
        <DateField
          label={t('recovery.form.date')}
          value={date}
          max={today}
          onChange={(day) => setChosen(day === today ? undefined : day)}
          error={isValidDate ? undefined : t('recovery.form.dateError')}
        />
        {(['hrvMs', 'restingHr'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`recovery.field.${name}`)}
            end={t(`recovery.unit.${name}`)}
            hint={hintFor(name)}
            inputMode={name === 'hrvMs' ? 'decimal' : 'numeric'}
          />
        ))}
        <FormField
          control={control}
          name="sleepMin"
          label={t('recovery.field.sleepMin')}
          end={
            isPlausibleReading('sleepMin', sleepMin) ? readingText('sleepMin', sleepMin) : undefined
          }
          hint={hintFor('sleepMin') ?? t('recovery.form.sleepHint')}
          keyboardType="numbers-and-punctuation"
          onSubmitEditing={() => void submit()}
        />
        <Divider />
        <HrvMethodRow
          method={method.value ?? undefined}
          onChange={(picked) => method.onChange(picked ?? null)}
        />
      </Card>
      {typed && (
        <Button kind="link" label={t('recovery.form.remove')} onPress={() => void save({ date })} />
      )}
      <DiscardSheet guard={guard} />
    </Page>
  );
}

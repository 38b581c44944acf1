import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice, Page, Txt } from '@/components/ui';
import { isQuestion } from '@/domain/readings/csv/types';
import type { ImportPlan } from '@/domain/readings/edits';
import { useHealthAccess } from '@/hooks/useRecovery';
import { answerChoices, fileProblemText } from '@/i18n/phrases/readingsFile';
import {
  chooseReadingsFile,
  previewImport,
  readChosenFile,
  saveImport,
  type ImportStep,
} from '@/store/healthImport';

import { goBack } from '../shell/goBack';
import { AccessNeededPage } from './AccessNeededPage';
import { ImportPreviewCards } from './ImportPreviewCards';

const FORMATS = ['whoop', 'oura', 'plain'] as const;

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<ImportStep | null>(null);
  const [busy, setBusy] = useState<'reading' | 'saving' | null>(null);
  const title = t('recovery.file.title');
  if (useHealthAccess() === 'denied') return <AccessNeededPage title={title} />;

  const preview = step && 'preview' in step ? step.preview : null;
  const { problem, chosen } = step && 'problem' in step ? step : {};
  const count = preview?.plan.edits.length ?? 0;

  async function advance(next: Promise<ImportStep | null>): Promise<void> {
    setBusy('reading');
    const reached = await next;
    if (reached) setStep(reached);
    setBusy(null);
  }

  async function save(plan: ImportPlan): Promise<void> {
    setBusy('saving');
    if (await saveImport(plan)) goBack();
    else setBusy(null);
  }

  const bottomBar = (
    <>
      {preview && count > 0 && (
        <Button
          label={t('recovery.file.save', { count })}
          busy={busy === 'saving'}
          disabled={busy !== null}
          onPress={() => void save(preview.plan)}
        />
      )}
      <Button
        kind={count > 0 || (problem && isQuestion(problem)) ? 'outline' : 'main'}
        label={t(`recovery.file.${step ? 'another' : 'choose'}`)}
        busy={busy === 'reading'}
        disabled={busy !== null}
        onPress={() => void advance(chooseReadingsFile())}
      />
    </>
  );

  return (
    <Page title={title} onBack={goBack} bottomBar={bottomBar}>
      {preview ? (
        <ImportPreviewCards
          preview={preview}
          onMethod={(method) => void advance(previewImport({ ...preview, method }))}
        />
      ) : problem && chosen && isQuestion(problem) ? (
        <Card title={t('recovery.file.oneQuestion')}>
          <Txt>{fileProblemText(problem)}</Txt>
          {answerChoices(problem).map(({ label, answer }) => (
            <Button
              key={label}
              kind="outline"
              label={label}
              onPress={() =>
                void advance(
                  readChosenFile({ ...chosen, answers: { ...chosen.answers, ...answer } }),
                )
              }
            />
          ))}
        </Card>
      ) : (
        <>
          {problem && <Notice tone="error" message={fileProblemText(problem)} />}
          <Txt ink="muted">{t('recovery.file.intro')}</Txt>
          <Card>
            {FORMATS.map((format) => (
              <ListRow
                key={format}
                hue="blue"
                letter={t(`recovery.file.format.${format}`).charAt(0)}
                title={t(`recovery.file.format.${format}`)}
                note={t(`recovery.file.howTo.${format}`)}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}

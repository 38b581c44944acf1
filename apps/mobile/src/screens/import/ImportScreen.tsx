import type { Import } from '@rlt/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Card, Notice, Page, ProgressBar, Txt } from '@/components/ui';
import { countsOf } from '@/domain/files/plan';
import { isQuestion, type FileRefusal } from '@/domain/files/types';
import { useProfile, useToday } from '@/hooks/useAthlete';
import { answerChoices, countsText, fileProblemText } from '@/i18n/phrases/files';
import { takeBackImport } from '@/store/fileImport';
import { showToast } from '@/store/toast';

import { goBack } from '../shell/goBack';
import { ColumnFields } from './ColumnFields';
import { EarlierImports } from './EarlierImports';
import { PreviewCards } from './PreviewCards';
import { SourcesCard } from './SourcesCard';
import { StartCard } from './StartCard';
import { useImport, type ImportFlow } from './useImport';

function RefusalCard({ refusal, flow }: { refusal: FileRefusal; flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { name, layout, problem } = refusal;
  const text = fileProblemText(problem);
  const message = name ? t('files.inFile', { name, message: text }) : text;
  if (problem.kind === 'noHeadings' && problem.top) {
    return (
      <Card key={layout} title={t('files.point.title')}>
        <Txt>{text}</Txt>
        <ColumnFields table={problem.top} onRead={(columns) => flow.answer(layout, { columns })} />
      </Card>
    );
  }
  if (!isQuestion(problem)) return <Notice tone="error" message={message} />;
  return (
    <Card title={t('files.oneQuestion')}>
      <Txt>{flow.step?.draft.files.length === 1 ? text : message}</Txt>
      {answerChoices(problem, today).map(({ label, answer }) => (
        <Button
          key={label}
          kind="outline"
          label={label}
          onPress={() => flow.answer(layout, answer)}
        />
      ))}
    </Card>
  );
}

function TaskBar({ task, share }: NonNullable<ImportFlow['progress']>): ReactElement {
  const { t } = useTranslation();
  return <ProgressBar label={t(`files.${task}`)} share={useStore(share)} />;
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useImport();
  const { holds } = useLocalSearchParams<{ holds?: string }>();
  const isSigningUp = !useProfile();
  const [saved, setSaved] = useState<Import>();
  const { step, progress } = flow;
  const preview = step && 'preview' in step ? step.preview : undefined;
  const refusal = step && 'refusal' in step ? step.refusal : undefined;
  const what = preview ? countsText(countsOf(preview.plan)) : '';
  const isAsking = !!refusal && (isQuestion(refusal.problem) || 'top' in refusal.problem);

  async function save(): Promise<void> {
    const record = await flow.save();
    if (!record) return;
    const action = { label: t('common.undo'), run: () => void takeBackImport(record.id) };
    showToast({ message: t('files.saved', { what: countsText(record.counts) }), action });
    if (isSigningUp || !(record.counts.runs || record.counts.lifts)) goBack();
    else setSaved(record);
  }

  const chooseButton = (
    <Button
      kind={what || isAsking ? 'outline' : 'main'}
      label={t(`files.${step || saved ? 'another' : 'choose'}`)}
      disabled={!!progress}
      onPress={() => void flow.choose()}
    />
  );
  const bottomBar = progress ? (
    <>
      <TaskBar {...progress} />
      <Button
        kind="outline"
        label={t('common.cancel')}
        disabled={progress.task === 'removing'}
        onPress={flow.cancel}
      />
    </>
  ) : what ? (
    <Button label={t('files.save', { what })} onPress={() => void save()} />
  ) : (
    chooseButton
  );

  return (
    // Each stage starts at the top of the page.
    <Page
      key={preview ? 'preview' : (refusal?.problem.kind ?? 'start')}
      title={t('files.title')}
      onBack={goBack}
      bottomBar={bottomBar}
    >
      {step && preview && (
        <PreviewCards
          draft={step.draft}
          preview={preview}
          onAnswer={flow.answer}
          onRevise={flow.revise}
        />
      )}
      {!!what && chooseButton}
      {refusal && <RefusalCard refusal={refusal} flow={flow} />}
      {!preview && !isAsking && (
        <>
          {!isSigningUp && <StartCard />}
          <SourcesCard first={holds} />
          <EarlierImports onTakeBack={flow.takeBack} />
        </>
      )}
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Txt } from '@/components/ui';
import type { Entry } from '@/domain/lifting/workouts';
import { exerciseName } from '@/i18n/phrases/exercises';
import { shortName } from '@/i18n/phrases/lifting';

interface Props {
  entry: Entry;
  isDropped: boolean;
  onSwap: () => void;
  onDrop: () => void;
  onRestore: () => void;
  onClose: () => void;
}

/** What can be done to a lift whose sets the program decides. */
export function LiftSheet({ entry, isDropped, onClose, ...on }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={t('programs.workouts.swap')} onPress={on.onSwap} />
      {(isDropped || entry.exercise !== entry.usual) && (
        <Button
          kind="outline"
          label={t('programs.workouts.bringBack', { name: shortName(entry.usual) })}
          onPress={on.onRestore}
        />
      )}
      {!isDropped && (
        <Button kind="outline" label={t('programs.workouts.leaveOut')} onPress={on.onDrop} />
      )}
    </>
  );
  return (
    <Sheet title={exerciseName(entry.exercise)} onClose={onClose} actions={actions}>
      <Txt ink="muted">{t('programs.workouts.about')}</Txt>
    </Sheet>
  );
}

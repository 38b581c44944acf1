import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Column, Icon, ProgressBar, Row, Txt } from '@/components/ui';
import type { SetLine } from '@/domain/logging/setLines';
import { useRestTimer } from '@/store/restTimer';

import type { SetEntry } from './useSetEntry';

interface Props {
  lines: SetLine[];
  storage: SetEntry['storage'];
}

/** The lift's progress bar, with the status of the last set or its rest. */
export function LiftProgressBar({ lines, storage }: Props): ReactElement {
  const { t } = useTranslation();
  const done = lines.filter((line) => line.done).length;
  // Without a set, the rest that ran out was another lift's.
  const over = useRestTimer((state) => state.over) && done > 0;
  const of = lines.filter((line) => !(line.skipped && line.planned?.optional)).length;
  const isSaved =
    useStore(storage, (stage) => stage !== 'saving' && stage !== 'failed') && done > 0;
  const ink = over ? 'coral' : 'green';
  return (
    <Row gap="md">
      <Txt as="label">{t('lifting.logger.count', { done, of })}</Txt>
      <Column grow>
        <ProgressBar label={t('lifting.logger.progress')} share={of ? done / of : 0} />
      </Column>
      <Row gap="xs" role="status">
        {(over || isSaved) && (
          <>
            <Icon icon={over ? 'notifications' : 'checkmark-circle'} size={14} ink={ink} />
            <Txt as="label" ink={ink}>
              {t(over ? 'lifting.rest.over' : 'lifting.logger.saved')}
            </Txt>
          </>
        )}
      </Row>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recovery } from '@/domain/recovery/types';
import { recoveryHeadline, recoverySentence } from '@/i18n/phrases/recovery';

import { Column, Row, Txt } from '../ui';
import { BandPill } from './BandPill';
import { ScoreRing } from './ScoreRing';

interface Props {
  recovery: Recovery;
  /** For a day gone by, which has no "yet" and no "tomorrow". */
  isPast?: boolean;
}

export function RecoverySummary({ recovery, isPast }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="lg" role="group" aria-label={t('recovery.title')}>
      <ScoreRing recovery={recovery} />
      <Column grow gap="xs">
        <Row wrap>
          {recovery.state === 'scored' && <BandPill band={recovery.band} />}
          <Txt as={recovery.state === 'building' ? 'strong' : 'lead'}>
            {recoveryHeadline(recovery)}
          </Txt>
        </Row>
        <Txt>{recoverySentence(recovery, isPast)}</Txt>
      </Column>
    </Row>
  );
}

import { BANDS } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { READING_FIELDS } from '@/domain/readings/types';
import { BAND_SCORES } from '@/domain/recovery/score';

import { Button, Card, ListRow, Sheet, Txt } from '../ui';
import { BAND_STYLE, FIELD_ICON } from './recoveryStyle';

export function ExplainerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('recovery.explainer.title')} onClose={onClose}>
      <Card>
        {(['start', ...READING_FIELDS] as const).map((part) => (
          <ListRow
            key={part}
            hue="grey"
            icon={part === 'start' ? 'flag-outline' : FIELD_ICON[part]}
            title={t(`recovery.explainer.${part}.title`)}
            note={t(`recovery.explainer.${part}.text`)}
          />
        ))}
        <Txt as="note">{t('recovery.explainer.missing')}</Txt>
      </Card>
      <Card>
        {BANDS.map((band) => (
          <ListRow
            key={band}
            {...BAND_STYLE[band]}
            title={t('recovery.explainer.bandTitle', {
              band: t(`common.band.${band}`),
              ...BAND_SCORES[band],
            })}
            note={t(`recovery.explainer.${band}`)}
          />
        ))}
      </Card>
      <Txt ink="muted">{t('recovery.explainer.advice')}</Txt>
      <Button kind="outline" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

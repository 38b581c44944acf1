import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Txt } from '../ui';

interface Props {
  unit: 'week' | 'month';
  title: string;
  note?: string;
  isFirst?: boolean;
  isLast?: boolean;
  onTurn: (pages: number) => void;
}

/** A title between two arrows. */
export function PagerHeader({ unit, title, note, isFirst, isLast, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton
        repeats
        icon="chevron-back"
        label={t(`calendar.previous.${unit}`)}
        disabled={isFirst}
        onPress={() => onTurn(-1)}
      />
      <Column grow gap="none" aria-live="polite">
        <Txt as="lead" center role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Txt>
        {note ? (
          <Txt as="note" center maxFontSizeMultiplier={1.4}>
            {note}
          </Txt>
        ) : null}
      </Column>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t(`calendar.next.${unit}`)}
        disabled={isLast}
        onPress={() => onTurn(1)}
      />
    </Row>
  );
}

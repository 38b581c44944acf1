import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayRating } from '@/domain/schedule/moves';

import { Pill } from '../ui';
import { RATING_STYLE } from './ratingStyle';

export function RatingPill({ rating }: { rating: DayRating }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...RATING_STYLE[rating]} label={t(`calendar.rating.${rating}`)} />;
}

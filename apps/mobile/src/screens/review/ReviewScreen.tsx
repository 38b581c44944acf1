import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Page, Row } from '@/components/ui';
import { reviewLoad } from '@/domain/review/load';
import { strengthTrends, TREND_WEEKS } from '@/domain/review/strength';
import { tallyWeek, weekToReview } from '@/domain/review/tally';
import { mondayOf, plusDays, weekOf } from '@/domain/time/civil';
import { unitsOf } from '@/domain/units/units';
import { useDayContext } from '@/hooks/useDay';
import { useSpan } from '@/hooks/useSpan';
import { spanText } from '@/i18n/phrases/calendar';

import { goBack } from '../shell/goBack';
import { LoadCard } from './LoadCard';
import { StrengthCard } from './StrengthCard';
import { WeekHero } from './WeekHero';
import { WeekSessions } from './WeekSessions';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const { journal, today } = context;
  const [monday, setMonday] = useState(() => weekToReview(context));
  const units = unitsOf(journal.User[0]);

  useSpan({ from: plusDays(monday, -7 * TREND_WEEKS), to: plusDays(monday, 6) });

  const paging = (
    <Row gap="none">
      <IconButton
        repeats
        glyph="chevron-back"
        label={t('today.review.earlier')}
        disabled={!journal.Enrollment.some(({ startDate }) => startDate < monday)}
        onPress={() => setMonday(plusDays(monday, -7))}
      />
      <IconButton
        repeats
        glyph="chevron-forward"
        label={t('today.review.later')}
        disabled={monday >= mondayOf(today)}
        onPress={() => setMonday(plusDays(monday, 7))}
      />
    </Row>
  );
  const tally = tallyWeek(context, monday);
  return (
    <Page
      title={t('today.review.title')}
      subtitle={spanText(weekOf(monday))}
      onBack={goBack}
      aside={paging}
    >
      <WeekHero tally={tally} units={units} />
      <LoadCard review={reviewLoad(journal, monday, today)} />
      <StrengthCard trends={strengthTrends(journal, monday)} unit={units.weight} />
      <WeekSessions days={tally.days} units={units} />
    </Page>
  );
}

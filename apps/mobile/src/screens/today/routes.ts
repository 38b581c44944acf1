import type { Absence, CivilDate, SessionLog } from '@rlt/records';
import { router } from 'expo-router';

import type { OfferLink } from '@/domain/offers/types';
import type { Saved } from '@/domain/records/recordSet';

// These navigate, where a push would open the page twice on a double tap.

/** Opens the logger of a planned session. */
export const openSession = ({ id, kind }: { id: string; kind: 'run' | 'lift' }): void =>
  router.navigate({ pathname: `/${kind}`, params: { session: id } });

export const openLog = ({ id, kind }: Pick<Saved<SessionLog>, 'id' | 'kind'>): void =>
  router.navigate({ pathname: `/${kind}`, params: { log: id } });

export function openLink(link: OfferLink): void {
  if (link.to === 'page') router.navigate(link.path);
  else (link.to === 'log' ? openLog : openSession)(link);
}

export const openDay = (date: CivilDate): void =>
  router.navigate({ pathname: '/day/[date]', params: { date } });

export const openAbsence = (params: Pick<Absence, 'reason'> | { id: string; longer?: '1' }): void =>
  router.navigate({ pathname: '/absence', params });

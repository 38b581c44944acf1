import type { CivilDate, SessionLog } from '@rlt/records';
import { router } from 'expo-router';

import type { Saved } from '@/domain/journal/journal';

/** Opens the logger of a planned session. */
export const openSession = ({ id, kind }: { id: string; kind: 'run' | 'lift' }): void =>
  router.push({ pathname: `/${kind}`, params: { session: id } });

export const openLog = ({ id, kind }: Saved<SessionLog>): void =>
  router.push({ pathname: `/${kind}`, params: { log: id } });

export const openDay = (date: CivilDate): void =>
  router.push({ pathname: '/day/[date]', params: { date } });

// The simulation's summary lists the older logs, so the server's own records can show it to be wrong.
import type { CivilDate, PullReply, RunLog } from '@rlt/records';

import { revisionBefore } from '@/data/storage/manifest';

import type { OpenAccount } from '../openAccount';
import type { Network } from './testPhone';

const summaryOf = (logs: readonly RunLog[], before: CivilDate): string =>
  logs
    .filter(({ date }) => date < before)
    .map(({ date, run }) => `${date}:${run.km}`)
    .sort()
    .join();

/** Does what the app does with its lift checkpoint. */
export async function summarize({ replica, summary }: OpenAccount): Promise<void> {
  const before = replica.loadedFrom;
  const revision = () => revisionBefore(replica.store.manifest, 'SessionLog', before.slice(0, 7));
  const madeAt = revision();
  const value = summaryOf((await replica.history('SessionLog')) as readonly RunLog[], before);
  summary.source = () => (revision() === madeAt ? { before, value } : undefined);
}

/** Makes a backlog take many pages, and says of each summary that is given out whether it is true. */
export function checkingSummaries(server: Network, onSummary: (isTrue: boolean) => void): Network {
  return async (url, init) => {
    const reply = await server(url.replace(/limit=\d+/, 'limit=3'), init);
    if (!url.includes('build=')) return reply;
    const { summary }: PullReply = JSON.parse(await reply.text());
    if (!summary) return reply;
    const all: PullReply = JSON.parse(await (await server(url.replace(/&.*/, ''), init)).text());
    const logs = all.changes.flatMap(({ type, data }) => (type === 'SessionLog' && data) || []);
    onSummary(summary.value === summaryOf(logs as RunLog[], summary.before));
    return reply;
  };
}

import type { HealthDaily, HrvMethod } from '@rlt/records';

import type { HrvSeries } from './types';

interface Known {
  id: HrvSeries;
  method?: HrvMethod;
  wearables: string[];
}

/**
 * Returns a function that gives each HRV record its series, to be called in date order. A record
 * joins the last used series that it does not contradict, and names what that one left unstated.
 */
export function seriesSorter(table: readonly HealthDaily[]): (record: HealthDaily) => HrvSeries {
  const renamed = table.filter(({ sameAs }) => sameAs);
  const isRenamed = (from: string, to: string): boolean =>
    renamed.some(({ wearable, sameAs }) => sameAs === from && wearable === to);
  let lastUsedFirst: Known[] = [];

  return ({ hrvMethod, wearable }) => {
    const isItsWearable = (name: string): boolean =>
      !!wearable && (name === wearable || isRenamed(name, wearable));
    const ofMethod = lastUsedFirst.filter(
      ({ method }) => !method || !hrvMethod || method === hrvMethod,
    );
    const series = ofMethod.find(({ wearables }) => wearables.some(isItsWearable)) ??
      ofMethod.find(({ wearables }) => !wearable || wearables.length === 0) ?? {
        id: lastUsedFirst.length + 1,
        wearables: [],
      };
    series.method ??= hrvMethod;
    if (wearable && !series.wearables.includes(wearable)) series.wearables.push(wearable);
    lastUsedFirst = [series, ...lastUsedFirst.filter((other) => other !== series)];
    return series.id;
  };
}

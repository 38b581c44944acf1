export interface Finding {
  claim: string;
  /** Empty when the claim holds. */
  problems: string[];
}

export const holds = (claim: string, isTrue: boolean): Finding => ({
  claim,
  problems: isTrue ? [] : ['it does not hold'],
});

export const noneOf = (claim: string, found: readonly string[]): Finding => ({
  claim,
  problems: found.map((item) => `found ${item}`),
});

/** `where` is a text or a list. */
export const hasAll = (
  claim: string,
  where: { includes(item: string): boolean },
  wanted: readonly string[],
): Finding => ({
  claim,
  problems: wanted.filter((item) => !where.includes(item)).map((item) => `missing ${item}`),
});

export function exactly(claim: string, found: readonly string[], wanted: string[]): Finding {
  const extra = found.filter((item) => !wanted.includes(item));
  return {
    claim,
    problems: [...hasAll(claim, found, wanted).problems, ...noneOf(claim, extra).problems],
  };
}

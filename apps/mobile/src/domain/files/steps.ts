/** Long work that pauses often, so that its caller can draw, or stop. It yields the share done. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_A_STEP = 250;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs steps as one part, `from` to `to`, of some larger work. */
export function* asPart<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

export function* eachOf<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  aStep = ITEMS_A_STEP,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index]!);
    if ((index + 1) % aStep === 0) yield index / items.length;
  }
}

import { layoutsOf, boundaryCost, type Edge, type Layout, type BlockConstraints } from './search';

function cheapest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item {
  let best = { item: items[0] as Item, cost: Infinity };
  for (const item of items) {
    const cost = costOf(item);
    if (cost < best.cost) best = { item, cost };
  }
  return best.item;
}

/** The best layout of a single block. A full week is assumed to repeat. */
export const usualLayout = (constraints: BlockConstraints): Layout =>
  cheapest(
    layoutsOf(constraints),
    ({ cost, first, last }) => cost + (constraints.isFullWeek ? boundaryCost(last, first) : 0),
  );

interface LayoutPath {
  cost: number;
  last: Edge;
  layout?: Layout;
  previous?: LayoutPath;
}

/**
 * A layout for each of some consecutive blocks, at the least cost over all of them. Choosing week
 * by week could end one on a Sunday that forces a conflict on the Monday after it.
 */
export function chooseLayouts(
  blockConstraints: readonly BlockConstraints[],
  dayBefore: Edge,
): Layout[] {
  let routes: LayoutPath[] = [{ cost: 0, last: dayBefore }];
  for (const constraints of blockConstraints) {
    const byLastDay = new Map<Edge, LayoutPath>();
    for (const layout of layoutsOf(constraints)) {
      for (const previous of routes) {
        const cost = previous.cost + boundaryCost(previous.last, layout.first) + layout.cost;
        if (cost >= (byLastDay.get(layout.last)?.cost ?? Infinity)) continue;
        byLastDay.set(layout.last, { cost, last: layout.last, layout, previous });
      }
    }
    routes = [...byLastDay.values()];
  }

  const layouts: Layout[] = [];
  let route: LayoutPath | undefined = cheapest(routes, ({ cost }) => cost);
  for (; route?.layout; route = route.previous) layouts.unshift(route.layout);
  return layouts;
}

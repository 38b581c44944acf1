import { layoutsOf, seamCost, type Edge, type Layout, type Shape } from './search';

function cheapest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item {
  let best = { item: items[0] as Item, cost: Infinity };
  for (const item of items) {
    const cost = costOf(item);
    if (cost < best.cost) best = { item, cost };
  }
  return best.item;
}

/** The best layout of a block that stands alone; a whole week is followed by its like. */
export const usualLayout = (shape: Shape): Layout =>
  cheapest(
    layoutsOf(shape),
    ({ cost, first, last }) => cost + (shape.whole ? seamCost(last, first) : 0),
  );

interface Route {
  cost: number;
  last: Edge;
  layout?: Layout;
  previous?: Route;
}

/**
 * A layout for each of some consecutive blocks, at the least cost over all of them. Choosing week
 * by week could end one on a Sunday that forces a conflict on the Monday after it.
 */
export function chainLayouts(shapes: readonly Shape[], dayBefore: Edge): Layout[] {
  let routes: Route[] = [{ cost: 0, last: dayBefore }];
  for (const shape of shapes) {
    const byLastDay = new Map<Edge, Route>();
    for (const layout of layoutsOf(shape)) {
      for (const previous of routes) {
        const cost = previous.cost + seamCost(previous.last, layout.first) + layout.cost;
        if (cost >= (byLastDay.get(layout.last)?.cost ?? Infinity)) continue;
        byLastDay.set(layout.last, { cost, last: layout.last, layout, previous });
      }
    }
    routes = [...byLastDay.values()];
  }

  const layouts: Layout[] = [];
  let route: Route | undefined = cheapest(routes, ({ cost }) => cost);
  for (; route?.layout; route = route.previous) layouts.unshift(route.layout);
  return layouts;
}

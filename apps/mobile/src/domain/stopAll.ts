type Stop = () => void;

/** Joins the ways to stop several listeners into one. */
export const stopAll =
  (stops: readonly (Stop | undefined)[]): Stop =>
  () =>
    stops.forEach((stop) => stop?.());

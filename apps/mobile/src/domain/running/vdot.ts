// Daniels and Gilbert's equations. Speeds are in metres a minute and times in minutes.

const [COST_0, COST_1, COST_2] = [-4.6, 0.182258, 0.000104];

const oxygenCost = (speed: number): number => COST_0 + COST_1 * speed + COST_2 * speed ** 2;

const sustainableShare = (minutes: number): number =>
  0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes);

/** The running fitness that a race result shows. */
export function vdotOf(km: number, timeSec: number): number {
  const minutes = timeSec / 60;
  return oxygenCost((km * 1000) / minutes) / sustainableShare(minutes);
}

/** Seconds a km at a share of that fitness. */
export function paceAtShare(vdot: number, share: number): number {
  const root = Math.sqrt(COST_1 ** 2 - 4 * COST_2 * (COST_0 - vdot * share));
  return 60_000 / ((root - COST_1) / (2 * COST_2));
}

/** The fitness at which this pace is that share of it. */
export const vdotAtPace = (secPerKm: number, share: number): number =>
  oxygenCost(60_000 / secPerKm) / share;

/** The race time that a fitness predicts, found by bisection. */
export function predictedSec(vdot: number, km: number): number {
  let [fast, slow] = [km * 60, km * 3600];
  while (slow - fast > 0.05) {
    const middle = (fast + slow) / 2;
    if (vdotOf(km, middle) > vdot) fast = middle;
    else slow = middle;
  }
  return Math.round(fast);
}

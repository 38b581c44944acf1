import type { ReactElement } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

import { DOUBLE_TAP_MS, TapBlocker } from './TapBlocker';

/** How far a finger drifts between two taps. The middle of the next control is further off. */
const MAX_TAP_DISTANCE = 24;

type Touch = Partial<Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>>;

interface Tap {
  x: number;
  y: number;
  /** When the finger lifted. Only a phone tells. */
  at?: number;
  serial: number;
}

const useLastTap = create<{ tap?: Tap }>(() => ({}));
const forgetTap = (): void => useLastTap.setState({ tap: undefined });
let serial = 0;

/** A phone draws on another thread, so a second tap can come in before the shield is there. */
function isSecondTap({ x, y, at }: Tap, first?: Tap): boolean {
  if (at === undefined || first?.at === undefined) return false;
  const isNear =
    Math.abs(x - first.x) <= MAX_TAP_DISTANCE && Math.abs(y - first.y) <= MAX_TAP_DISTANCE;
  return isNear && at - first.at < DOUBLE_TAP_MS;
}

/** A press handler that shields the tapped spot, unless its control `repeats`. */
export function singleTap(act: () => void, repeats = false) {
  return (event?: GestureResponderEvent): void => {
    const { pageX: x, pageY: y, timestamp: at }: Touch = event?.nativeEvent ?? {};
    // A key or a screen reader presses a control, not a spot.
    if (x && y) {
      const tap = { x, y, at, serial: ++serial };
      if (isSecondTap(tap, useLastTap.getState().tap)) return;
      if (!repeats) useLastTap.setState({ tap });
    }
    act();
  };
}

/** Covers the spot last tapped, whatever has come up there. It goes last in the app and in a sheet. */
export function DoubleTapBlocker(): ReactElement | null {
  const tap = useLastTap((state) => state.tap);
  if (!tap) return null;
  const area = {
    left: tap.x - MAX_TAP_DISTANCE,
    top: tap.y - MAX_TAP_DISTANCE,
    width: 2 * MAX_TAP_DISTANCE,
    height: 2 * MAX_TAP_DISTANCE,
  };
  return <TapBlocker key={tap.serial} area={area} onExpire={forgetTap} />;
}

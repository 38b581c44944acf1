import type { ReactElement } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

import { DOUBLE_TAP_MS, Shield } from './Shield';

/** How far a finger drifts between two taps. The middle of the next control is further off. */
const DRIFT = 24;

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
function isSecond({ x, y, at }: Tap, first?: Tap): boolean {
  if (at === undefined || first?.at === undefined) return false;
  const isNear = Math.abs(x - first.x) <= DRIFT && Math.abs(y - first.y) <= DRIFT;
  return isNear && at - first.at < DOUBLE_TAP_MS;
}

/** A press handler that shields the tapped spot, unless its control `repeats`. */
export function singleTap(act: () => void, repeats = false) {
  return (event?: GestureResponderEvent): void => {
    const { pageX: x, pageY: y, timestamp: at }: Touch = event?.nativeEvent ?? {};
    // A key or a screen reader presses a control, not a spot.
    if (x && y) {
      const tap = { x, y, at, serial: ++serial };
      if (isSecond(tap, useLastTap.getState().tap)) return;
      if (!repeats) useLastTap.setState({ tap });
    }
    act();
  };
}

/** Covers the spot last tapped, whatever has come up there. It goes last in the app and in a sheet. */
export function TapShield(): ReactElement | null {
  const tap = useLastTap((state) => state.tap);
  if (!tap) return null;
  const area = { left: tap.x - DRIFT, top: tap.y - DRIFT, width: 2 * DRIFT, height: 2 * DRIFT };
  return <Shield key={tap.serial} area={area} onLift={forgetTap} />;
}

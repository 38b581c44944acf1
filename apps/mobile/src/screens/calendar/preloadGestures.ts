/* eslint-disable @typescript-eslint/no-require-imports -- an import runs only when it is first used */
const LIBRARIES: (() => unknown)[] = [
  () => require('react-native-worklets'),
  () => require('react-native-reanimated'),
  () => require('react-native-gesture-handler'),
];

/** Start-up's own work is over by then. */
const FIRST_AFTER_MS = 1500;
const GAP_MS = 200;

/**
 * The Calendar's libraries take as long to start as it takes to draw. They start while the first
 * screen is being read, one at a time so that a tap gets in between. Returns the way to call it off.
 */
export function preloadGestures(): () => void {
  let timer = setTimeout(() => loadFrom(0), FIRST_AFTER_MS);
  function loadFrom(index: number): void {
    if (LIBRARIES[index]?.()) timer = setTimeout(() => loadFrom(index + 1), GAP_MS);
  }
  return () => clearTimeout(timer);
}

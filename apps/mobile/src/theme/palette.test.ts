import { DARK, LIGHT } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['light', LIGHT, []],
  ['dark', DARK, [LIGHT.hero, DARK.hero]],
])('%s text has AA contrast wherever it can sit', (_, palette, heroes) => {
  const hues = ['coral', 'blue', 'green', 'amber', 'red', 'grey'].map((name) => palette[name]);
  const inks = [palette.ink, palette.body, palette.muted, ...hues.map((hue) => hue.text)];
  const grounds = [palette.page, palette.card, palette.inset, ...heroes];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...hues.flatMap(({ text, tint }) => [text, palette.body, palette.muted].map((i) => [i, tint])),
    [palette.onAction, palette.action],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});

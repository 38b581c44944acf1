/** A hue in its three uses: `mark` for shapes, `text` for words, `tint` behind that text. */
interface Hue {
  mark: string;
  text: string;
  tint: string;
}

export type HueName = 'coral' | 'blue' | 'green' | 'amber' | 'red' | 'grey';

export interface Palette extends Record<HueName, Hue> {
  page: string;
  card: string;
  inset: string;
  line: string;
  /** The edge of a control, at 3:1 against a card. */
  edge: string;
  ink: string;
  body: string;
  muted: string;
  hero: string;
  /** The coral that white text can sit on. */
  action: string;
  onAction: string;
  scrim: string;
}

export const LIGHT: Palette = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  inset: '#F1F3F6',
  line: '#E5EAF0',
  edge: '#8694A8',
  ink: '#0D1B2A',
  body: '#1E293B',
  muted: '#5B6B82',
  hero: '#0D1B2A',
  action: '#D13327',
  onAction: '#FFFFFF',
  scrim: 'rgba(7, 14, 23, 0.55)',
  coral: { mark: '#FF4A3D', text: '#C22B20', tint: '#FFE8E6' },
  blue: { mark: '#4C7CFF', text: '#2650C9', tint: '#EAF0FF' },
  green: { mark: '#12A568', text: '#0A7147', tint: '#E1F7EC' },
  amber: { mark: '#E09400', text: '#835400', tint: '#FFF3D9' },
  red: { mark: '#E5484D', text: '#B4232A', tint: '#FDEBEC' },
  grey: { mark: '#8694A8', text: '#4C5B70', tint: '#EBEEF3' },
};

export const DARK: Palette = {
  page: '#09121D',
  card: '#1A2332',
  inset: '#242F41',
  line: '#2C384B',
  edge: '#6C7C94',
  ink: '#FFFFFF',
  body: '#E2E8F0',
  muted: '#A3B0C2',
  hero: '#14283F',
  action: '#D13327',
  onAction: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  coral: { mark: '#FF4A3D', text: '#FF958C', tint: '#42242A' },
  blue: { mark: '#6B93FF', text: '#A3BCFF', tint: '#1F2F55' },
  green: { mark: '#19C37D', text: '#5FE0AA', tint: '#143A33' },
  amber: { mark: '#FFB020', text: '#FFCB66', tint: '#3E3420' },
  red: { mark: '#F2555A', text: '#FF9A9D', tint: '#43232C' },
  grey: { mark: '#6C7C94', text: '#C0CAD8', tint: '#2C384B' },
};

export const paletteFor = (scheme: string | null | undefined): Palette =>
  scheme === 'dark' ? DARK : LIGHT;

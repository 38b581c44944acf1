export const space = { hair: 4, tight: 8, snug: 12, page: 16, roomy: 20, wide: 28 } as const;

export const corner = { tag: 8, control: 12, card: 14, hero: 18, pill: 999 } as const;

export const size = { touch: 44, button: 48, workoutButton: 52, column: 480 } as const;

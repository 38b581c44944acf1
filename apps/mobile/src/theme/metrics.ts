export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = { tag: 8, control: 12, card: 14, hero: 18, pill: 999 } as const;

export const size = { touch: 44, button: 48, workoutButton: 52, column: 480 } as const;

export const radius = { tile: 12, card: 16, sheet: 20, dialog: 24, header: 28, heroHeader: 40, full: 999 } as const;

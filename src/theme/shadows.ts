export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(16, 32, 72, 0.07)' },
  bar: { boxShadow: '0 -2px 10px rgba(16, 32, 72, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 70, 180, 0.28)' },
} as const;

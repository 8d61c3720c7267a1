export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'progress' | 'neutral';
export type ToneColors = Record<Tone, { text: string; fill: string }>;

/** The same in the light and the dark theme. */
export const brandColors = {
  gradient: ['#0A2A5E', '#0851C5', '#0065F4'],
  blue: '#0065F4',
  litWindow: '#FACC15',
  white: '#FFFFFF',
  black: '#000000',
  /** The fill of buttons and artwork on a header. */
  translucentWhite: 'rgba(255, 255, 255, 0.17)',
  occupied: '#0065F4',
  vacant: '#00A63E',
  maintenance: '#E27305',
} as const;

export const lightColors = {
  primary: '#0065F4',
  onPrimary: '#FFFFFF',
  header: '#0065F4',
  onHeader: '#FFFFFF',
  page: '#F4F6FA',
  card: '#FFFFFF',
  input: '#F4F6FA',
  text: '#1B2333',
  muted: '#5D6675',
  border: '#E3E7EE',
  outline: '#C5CCD8',
  backdrop: 'rgba(14, 19, 32, 0.55)',
  pressed: 'rgba(27, 35, 51, 0.12)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  primary: '#6EB6FF',
  onPrimary: '#07244E',
  header: '#0A3574',
  onHeader: '#FFFFFF',
  page: '#0E1320',
  card: '#192032',
  input: '#222B40',
  text: '#F1F4FA',
  muted: '#A3AEC2',
  border: '#2B3550',
  outline: '#465372',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  pressed: 'rgba(241, 244, 250, 0.12)',
};

export const lightTones: ToneColors = {
  info: { text: '#0851C5', fill: '#EAF3FF' },
  success: { text: '#007A2D', fill: '#E8F9EE' },
  warning: { text: '#9B4E03', fill: '#FFF4E6' },
  danger: { text: '#C0262D', fill: '#FDEDED' },
  progress: { text: '#4F39F6', fill: '#F0EEFF' },
  neutral: { text: '#4B5565', fill: '#EDF0F5' },
};

export const darkTones: ToneColors = {
  info: { text: '#8CC4FF', fill: '#12305C' },
  success: { text: '#6FDB97', fill: '#12341F' },
  warning: { text: '#FFC078', fill: '#3B2A0E' },
  danger: { text: '#FF9C9C', fill: '#441A1D' },
  progress: { text: '#B9B0FF', fill: '#2A2460' },
  neutral: { text: '#BAC3D4', fill: '#283149' },
};

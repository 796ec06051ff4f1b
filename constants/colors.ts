const sharedColors = {
  accent: '#F97316',
  navy: '#151D4F',
  white: '#FFFFFF',
  inputBorder: '#8A93A6',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9D0EE',
  onHeaderTint: 'rgba(255, 255, 255, 0.16)',
  onHeaderShade: 'rgba(0, 0, 0, 0.22)',
  amber: '#FBBF24',
  onAmber: '#3B1F02',
  halo: 'rgba(255, 255, 255, 0.26)',
  backdrop: 'rgba(11, 16, 32, 0.64)',
  viewerBackground: '#0B1020',
  shadow: 'rgba(17, 24, 39, 0.06)',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  background: '#F7F8FC',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#5B6474',
  primary: '#1E2B6B',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF1FB',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

/** A text colour that has a matching `${tone}Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'onHeader';

const darkColors: Palette = {
  ...sharedColors,
  background: '#0B1020',
  surface: '#161C32',
  border: '#29314F',
  text: '#F3F4F6',
  textSecondary: '#A3ACC2',
  primary: '#B4C0FF',
  onPrimary: '#0B1020',
  primaryTint: '#212A4D',
  success: '#86EFAC',
  successTint: '#10321F',
  warning: '#FCD34D',
  warningTint: '#3A2A08',
  danger: '#FCA5A5',
  dangerTint: '#3F1518',
};

export const palettes = { light: lightColors, dark: darkColors };

/** Green, amber and red are reserved for a status that the server returned. */
export const gradients = {
  navy: [sharedColors.navy, '#24347F'],
  green: ['#15803D', '#166534'],
  amber: [sharedColors.amber, '#F59E0B'],
  red: ['#C81E1E', '#991B1B'],
} as const;

export type GradientName = keyof typeof gradients;

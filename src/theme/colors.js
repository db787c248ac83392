const sharedColors = {
  primary: '#FFCC00',
  onPrimary: '#000000',
  // For content on photos and on the `inverse` band, which are dark in both themes.
  onDark: '#FFFFFF',
  onDarkMuted: '#C9D0D8',
  scrim: '#000000',
  overlay: 'rgba(0, 0, 0, 0.6)',
  badge: '#C62828',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F5F7FA',
  inverse: '#111111',
  border: '#E5E7EB',
  text: '#111111',
  muted: '#5F6368',
  accent: '#7A6000',
  accentTint: '#FFF9D6',
  accentBorder: '#FFE066',
  success: '#0B7A3B',
  successTint: '#E3F9EC',
  warning: '#9A4F00',
  warningTint: '#FFF0DC',
  error: '#C62828',
  errorTint: '#FDECEC',
  info: '#0B5CAD',
  infoTint: '#E6F2FE',
  violet: '#6A32B8',
  violetTint: '#F2EAFD',
  ripple: 'rgba(0, 0, 0, 0.1)',
  shadow: 'rgba(0, 0, 0, 0.14)',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  card: '#111111',
  inset: '#1C1C1C',
  inverse: '#1C1C1C',
  border: 'rgba(255, 255, 255, 0.14)',
  text: '#FFFFFF',
  muted: '#A0AAB5',
  accent: '#FFCC00',
  accentTint: '#2A2300',
  accentBorder: '#665200',
  success: '#2ED573',
  successTint: '#0C2A18',
  warning: '#FFA733',
  warningTint: '#2E1D05',
  error: '#FF6B6B',
  errorTint: '#2E0E0E',
  info: '#5CB0FF',
  infoTint: '#061A2B',
  violet: '#BE94FF',
  violetTint: '#1B1229',
  ripple: 'rgba(255, 255, 255, 0.14)',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

/** Backgrounds of avatars and crests. White text has a contrast of 4.5:1 or more on each. */
export const identityColors = {
  blue: '#1D6FDC',
  red: '#C8303C',
  green: '#0B7F5B',
  purple: '#7A3FD0',
  orange: '#BF5408',
  teal: '#0C7A8E',
  pink: '#B4307F',
  slate: '#3D4A63',
};

export const confettiColors = [
  '#FFCC00',
  '#2ED573',
  '#F44336',
  '#2196F3',
  '#FF8F00',
];

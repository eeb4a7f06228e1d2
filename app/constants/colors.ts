export const colors = {
  chrome: '#000000',
  chromeRaised: '#1E1E1E',
  chromeSunken: '#141414',
  chromeBorder: '#383838',
  chromeText: '#FFFFFF',
  chromeSecondaryText: '#A8A8A8',
  chromeDanger: '#FF8A80',
  accent: '#00DC5A',
  /** Text on `accent`. White would give a contrast of 1.8:1. */
  onAccent: '#000000',
  accentText: '#007A33',
  accentTint: '#DFFAEA',
  background: '#F5F5F5',
  card: '#FFFFFF',
  control: '#EBEBEB',
  divider: '#ECECEC',
  inputBorder: '#8A8A8A',
  text: '#1A1A1A',
  secondaryText: '#666666',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  cameraScrim: 'rgba(0, 0, 0, 0.8)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  paper: '0 2px 8px rgba(0, 0, 0, 0.14)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.18)',
} as const;

export const slipColors = {
  paper: '#FFFFFF',
  form: '#1F4E9E',
  formTint: '#EDF2FA',
  entry: '#111111',
  cutLine: '#BBBBBB',
} as const;

const both = {
  primary: '#1976d2',
  onPrimary: '#ffffff',
  danger: '#c62828',
  warning: '#ff9800',
  onWarning: '#212121',
  /** Behind and on top of photos, which sit on black in both themes. */
  photo: '#000000',
  onPhoto: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.6)',
  toast: '#323232',
};

export const lightPalette = {
  ...both,
  dark: false,
  background: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  border: '#e0e0e0',
  spine: '#b0bec5',
  input: '#f5f5f5',
  text: '#333333',
  secondary: '#666666',
  primaryText: '#1565c0',
  errorText: '#c62828',
  successText: '#2e7d32',
  primaryTint: '#e3f2fd',
  warningTint: '#fff3e0',
  errorTint: '#ffebee',
};
export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...both,
  dark: true,
  background: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  border: '#383838',
  spine: '#546e7a',
  input: '#383838',
  text: '#e0e0e0',
  secondary: '#ababab',
  primaryText: '#90caf9',
  errorText: '#ff8a80',
  successText: '#81c784',
  primaryTint: '#16293b',
  warningTint: '#382a14',
  errorTint: '#3b1d1d',
};

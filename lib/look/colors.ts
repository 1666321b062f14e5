export type Scheme = 'light' | 'dark';

const light = {
  background: '#F4F6F8',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#1A1D21',
  muted: '#5C6570',
  outline: '#E2E6EA',
  divider: '#EEF0F2',
  /** Keys, small chips and the tile of a record without a photo. */
  fill: '#EEF0F2',
  primary: '#2D3748',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(10, 12, 16, 0.55)',
  /** Behind and on the controls that lie over a photo, in either scheme. */
  overPhoto: 'rgba(18, 20, 24, 0.72)',
  onPhoto: '#FFFFFF',
};

export type Colors = typeof light;

export const COLORS: Record<Scheme, Colors> = {
  light,
  dark: {
    ...light,
    background: '#121418',
    surface: '#1C1F24',
    raised: '#252930',
    text: '#F0F2F5',
    muted: '#9AA3AD',
    outline: '#2E3339',
    divider: '#252930',
    fill: '#2A2F36',
    primary: '#E2E8F0',
    onPrimary: '#121418',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

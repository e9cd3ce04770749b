export const lightColors = {
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  tint: '#E7F2E7',
  /** Darker than `primary`, which reaches only 4.46:1 on `tint`. */
  onTint: '#29722D',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  star: '#C77C00',

  page: '#F5F7F5',
  card: '#FFFFFF',
  border: '#D7E4D7',
  inputBorder: '#9FB3A1',
  track: '#E5ECE5',
  thumb: '#FFFFFF',
  scrim: 'rgba(10, 22, 12, 0.5)',

  heading: '#16391A',
  text: '#1B1B1B',
  muted: '#55635A',

  inverse: '#16391A',
  inverseTrack: '#3A5F3E',
  inverseAccent: '#A5D6A7',
  onInverse: '#FFFFFF',
  onInverseMuted: '#D3E6D4',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  primary: '#7CC77F',
  onPrimary: '#0B240E',
  tint: '#203823',
  onTint: '#93D596',
  danger: '#FFB0A8',
  onDanger: '#4A0A05',
  star: '#F5C451',

  page: '#0F1511',
  card: '#19221B',
  border: '#2D3B30',
  inputBorder: '#607564',
  track: '#263128',
  thumb: '#3A493D',
  scrim: 'rgba(0, 0, 0, 0.66)',

  heading: '#DCF0DD',
  text: '#EAEFEA',
  muted: '#A7B6AA',

  inverse: '#1F4724',
  inverseTrack: '#3F6A44',
  inverseAccent: '#A5D6A7',
  onInverse: '#FFFFFF',
  onInverseMuted: '#D3E6D4',
};

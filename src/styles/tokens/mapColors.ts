export const lightMapColors = {
  background: '#EDF2E8',
  gridLine: '#DDE6D6',
  land: '#E0EAD6',
  landBorder: '#B4C5AD',
  boundary: '#16391A',
  label: '#16391A',
  cluster: '#16391A',
  onCluster: '#FFFFFF',
  /** The ring around a marker, and the glyph inside it. */
  markerOutline: '#FFFFFF',
  userPosition: '#1565C0',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  background: '#090E0A',
  gridLine: '#172019',
  land: '#141E17',
  landBorder: '#41553F',
  boundary: '#B9D8BB',
  label: '#DCF0DD',
  cluster: '#C5E5C6',
  onCluster: '#0B240E',
  markerOutline: '#0F1511',
  userPosition: '#6FB1F7',
};

export const lightIllustrationColors = {
  backdrop: '#E7F2E7',
  ground: '#A5D6A7',
  leaf: '#2E7D32',
  leafHighlight: '#66BB6A',
  stem: '#16391A',
  bark: '#8D6E52',
  sun: '#FFD77A',
};

export type IllustrationColors = typeof lightIllustrationColors;

export const darkIllustrationColors: IllustrationColors = {
  backdrop: '#1B2C1E',
  ground: '#35603A',
  leaf: '#4C9F51',
  leafHighlight: '#8BCF8E',
  stem: '#C5E5C6',
  bark: '#A98A6C',
  sun: '#E9BE5B',
};

import { darkTheme, lightTheme, type Theme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(colors: string[]): number {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: string[], backgrounds: string[]): string[][] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function listTextColorPairs({ colors, map, tones }: Theme): string[][] {
  const textColors = [colors.text, colors.heading, colors.muted];
  return [
    ...combineColors([...textColors, colors.primary, colors.danger], [colors.page, colors.card]),
    ...combineColors([...textColors, colors.onTint], [colors.tint, colors.track]),
    ...combineColors([colors.onInverse, colors.onInverseMuted], [colors.inverse]),
    ...combineColors([map.label, colors.muted], [map.background, map.land]),
    ...Object.values(tones).flatMap(({ foreground, background }) => [
      ...combineColors([foreground], [background, colors.page, colors.card]),
      ...combineColors(textColors, [background]),
    ]),
    [tones.success.foreground, colors.thumb],
    [colors.onPrimary, colors.primary],
    [colors.onDanger, colors.danger],
    [map.onCluster, map.cluster],
  ];
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('gives all text a contrast of at least 4.5:1 in the %s palette', (_name, theme) => {
  const failingPairs = listTextColorPairs(theme).filter(
    (pair) => !(calculateContrast(pair) >= MIN_TEXT_CONTRAST),
  );

  expect(failingPairs).toEqual([]);
});

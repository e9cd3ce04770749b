import { buildLocale, createFormatters } from './formatters';

const getUnitLabel = (symbol: string) => symbol;
const metric = createFormatters('en-GB', 'metric', getUnitLabel);
const imperial = createFormatters('en-US', 'imperial', getUnitLabel);

describe('createFormatters', () => {
  it.each([
    ['1.24 m', metric.formatHeight(1.236)],
    ['1.01 m', metric.formatHeight(1.005)],
    ['1.5 cm', metric.formatDiameter(1.45)],
    ['1.0 ft', imperial.formatHeight(0.3)],
    ['1.0 in', imperial.formatDiameter(2.5)],
    ['1.23 ha', metric.formatArea(12_309)],
    ['3.04 ac', imperial.formatArea(12_309)],
    ['36 m2', metric.formatArea(36)],
    ['248 m', metric.formatDistance(248.2)],
    ['1.3 km', metric.formatDistance(1250)],
    ['98 ft', imperial.formatDistance(30)],
    ['1.0 mi', imperial.formatDistance(1609)],
  ])('rounds half-up and names the unit in %s', (expected, text) => {
    expect(text).toBe(expected.replace(' ', '\u00a0'));
  });

  it('rounds a percentage half-up', () => {
    expect(metric.formatPercent(0.285)).toBe('29%');
  });

  it.each([
    [0, '0%'],
    [0.001, '<1%'],
    [0.999, '>99%'],
    [1 - Number.EPSILON, '100%'],
  ])('shows the fraction %d as %s', (fraction, expected) => {
    expect(metric.formatPercent(fraction)).toBe(expected);
  });

  it('uses the separators of the locale', () => {
    expect(createFormatters('pt-BR', 'metric', getUnitLabel).formatNumber(1234.5, 2)).toBe(
      '1.234,50',
    );
  });

  it('keeps the day of a calendar date', () => {
    expect(metric.formatDate('2026-03-01')).toBe('1 Mar 2026');
  });

  it.each([NaN, Infinity])('formats %d as a dash', (value) => {
    expect([metric.formatCount(value), metric.formatPercent(value)]).toEqual(['–', '–']);
  });

  it('formats a damaged date as a dash', () => {
    expect(metric.formatDate('')).toBe('–');
  });
});

describe('buildLocale', () => {
  it.each([
    [['sw-KE', 'en-US'], 'fr-KE'],
    [['zh-Hans-CN'], 'fr-CN'],
    [['es-419'], 'fr-419'],
    [['en'], 'fr'],
    [[], 'fr'],
  ])('takes the region of %j to give %s', (languageTags, expectedLocale) => {
    expect(buildLocale('fr', languageTags)).toBe(expectedLocale);
  });
});

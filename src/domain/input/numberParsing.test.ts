import fc from 'fast-check';

import { parseDecimal, parseTreeCount } from './numberParsing';

describe('parseDecimal', () => {
  it.each([
    ['-1,5', -1.5],
    ['1,', 1],
    ['0', 0],
  ])('reads %p as %p', (text, expectedValue) => {
    expect(parseDecimal(text).value).toBe(expectedValue);
  });

  it('returns a finite number or an error for any text', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        const { value, error } = parseDecimal(text);
        return error ? value === null : Number.isFinite(value);
      }),
      { seed: 1 },
    );
  });
});

describe('parseTreeCount', () => {
  it.each(['1500', '1,500', '1.500', '1 500', '1\u202f500'])('reads %p as 1500', (text) => {
    expect(parseTreeCount(text).value).toBe(1500);
  });

  it.each([
    ['1.5', 'invalid'],
    ['0.500', 'invalid'],
    ['1,500.000', 'invalid'],
    ['-3', 'invalid'],
    ['0', 'out_of_range'],
    ['100000001', 'out_of_range'],
    [' ', 'required'],
  ])('refuses %p as %s', (text, expectedError) => {
    expect(parseTreeCount(text).error).toBe(expectedError);
  });

  it('reads any count as English, Spanish, French or Portuguese writes it', () => {
    const locales = fc.constantFrom('en', 'es', 'fr', 'pt');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e8 }), locales, (count, locale) => {
        expect(parseTreeCount(count.toLocaleString(locale)).value).toBe(count);
      }),
      { seed: 1 },
    );
  });
});

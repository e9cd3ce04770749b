import { MAX_LABEL_LENGTH } from '../../../common/limits.ts';
import { OperatorError } from '../errors.ts';

type Properties = Record<string, unknown>;

/** Property names that may hold a site's name, most specific first. */
const NAME_PROPERTY_PATTERNS = [
  /^(site|plot|poly(gon)?)[ _-]?name$/i,
  /^(name|nombre|nome?)$/i,
  /^(site|title|label)$/i,
  /name/i,
];

/**
 * Returns a unique name for each feature. Names identify sites across imports, so the result
 * depends only on the properties and their order.
 */
export function chooseSiteNames(propertyList: Properties[], nameProperty?: string): string[] {
  const keys = [...new Set(propertyList.flatMap((properties) => Object.keys(properties)))];
  if (nameProperty !== undefined && !keys.includes(nameProperty)) {
    throw new OperatorError(
      `No feature has the property "${nameProperty}". Properties: ${keys.join(', ') || 'none'}.`,
    );
  }
  const key = nameProperty ?? findNameProperty(keys, propertyList);

  const names = new Set<string>();
  propertyList.forEach((properties, featureIndex) => {
    const baseName = readName(properties, key) || `Site ${featureIndex + 1}`;
    let name = baseName;
    for (let suffix = 2; names.has(name); suffix += 1) name = `${baseName} (${suffix})`;
    names.add(name);
  });
  return [...names];
}

function findNameProperty(keys: string[], propertyList: Properties[]): string | undefined {
  const countNames = (key: string): number =>
    new Set(propertyList.map((properties) => readName(properties, key)).filter(Boolean)).size;

  return NAME_PROPERTY_PATTERNS.flatMap((pattern) =>
    keys.filter((key) => pattern.test(key)).sort((a, b) => countNames(b) - countNames(a)),
  ).find((key) => countNames(key) > 0);
}

function readName(properties: Properties, key: string | undefined): string {
  const value = key === undefined ? undefined : properties[key];
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  const name = String(value)
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return [...name].slice(0, MAX_LABEL_LENGTH).join('');
}

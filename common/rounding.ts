export const HEIGHT_DECIMALS = 2;
export const DIAMETER_DECIMALS = 1;

/** Moves the decimal point in the text form, because 1.005 * 100 is 100.49999999999999. */
function shiftDecimalPoint(value: number, digitCount: number): number {
  // 15 significant digits drop the binary noise that earlier arithmetic left in `value`.
  const [mantissa, exponent] = value.toExponential(14).split('e');
  return Number(`${mantissa}e${Number(exponent) + digitCount}`);
}

/** Rounds on decimal digits, ties away from zero. The result is never -0. */
export function roundHalfUp(value: number, decimals: number): number {
  if (!Number.isFinite(value)) return value;
  const magnitude = shiftDecimalPoint(
    Math.round(shiftDecimalPoint(Math.abs(value), decimals)),
    -decimals,
  );
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundHeight(heightM: number): number {
  return roundHalfUp(heightM, HEIGHT_DECIMALS);
}

export function roundDiameter(diameterCm: number): number {
  return roundHalfUp(diameterCm, DIAMETER_DECIMALS);
}

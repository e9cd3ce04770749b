export const HEIGHT_DECIMALS = 2;
export const DIAMETER_DECIMALS = 1;

/** Relative to the value; well above the error of 15 significant digits. */
const TIE_MARGIN = 1e-13;

/** Moves the decimal point in the text form, because 1.005 * 100 is 100.49999999999999. */
function shiftDecimalPoint(value: number, digitCount: number): number {
  // 15 significant digits drop the binary noise that earlier arithmetic left in `value`.
  const [mantissa, exponent] = value.toExponential(14).split('e');
  return Number(`${mantissa}e${Number(exponent) + digitCount}`);
}

function roundMagnitude(magnitude: number, decimals: number): number {
  const scale = 10 ** decimals;
  const scaled = magnitude * scale;
  // Binary error changes the result only near a tie, and the text form is far slower.
  if (Math.abs((scaled % 1) - 0.5) > scaled * TIE_MARGIN) return Math.round(scaled) / scale;
  return shiftDecimalPoint(Math.round(shiftDecimalPoint(magnitude, decimals)), -decimals);
}

/** Rounds on decimal digits, ties away from zero. The result is never -0. */
export function roundHalfUp(value: number, decimals: number): number {
  if (!Number.isFinite(value)) return value;
  const magnitude = roundMagnitude(Math.abs(value), decimals);
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundHeight(heightM: number): number {
  return roundHalfUp(heightM, HEIGHT_DECIMALS);
}

export function roundDiameter(diameterCm: number): number {
  return roundHalfUp(diameterCm, DIAMETER_DECIMALS);
}

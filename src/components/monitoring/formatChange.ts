/** "+0.53 m" or "−0.10 m". */
export function formatChange(change: number, formatSize: (size: number) => string): string {
  const sizeText = formatSize(Math.abs(change));
  if (sizeText === formatSize(0)) return sizeText;
  return (change < 0 ? '−' : '+') + sizeText;
}

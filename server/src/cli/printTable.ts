/** Prints left-aligned columns. The first row is the header. */
export function printTable(rows: (string | number)[][]): void {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      widths[index] = Math.max(widths[index] ?? 0, String(cell).length);
    });
  }
  for (const row of rows) {
    const cells = row.map((cell, index) => String(cell).padEnd(widths[index] ?? 0));
    console.log(cells.join('  ').trimEnd());
  }
}

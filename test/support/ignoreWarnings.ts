/** Drops each later `console.warn` call whose message starts with one of `prefixes`. */
export function ignoreWarnings(prefixes: string[]): void {
  const printWarning = console.warn;
  console.warn = (...args) => {
    if (!prefixes.some((prefix) => String(args[0]).startsWith(prefix))) printWarning(...args);
  };
}

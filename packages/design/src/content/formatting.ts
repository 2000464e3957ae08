const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns a count with its noun, such as "1 credit" or "1,200 branches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Counts Unicode code points, the unit of every length limit. `String.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

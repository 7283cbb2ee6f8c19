/** Splits a comma-separated list that may span lines. */
export function parseList(list: string): string[] {
  return list.split(',').map(item => item.trim().replace(/\s+/g, ' '));
}

import { useDeferredValue } from 'react';

export const FIRST_SCREEN_ROW_COUNT = 25;

/** A sheet is not virtualized, so rows past its first screen mount in the background. */
export function useSheetRows<Row>(rows: readonly Row[]): Row[] {
  return rows.slice(0, useDeferredValue(Infinity, FIRST_SCREEN_ROW_COUNT));
}

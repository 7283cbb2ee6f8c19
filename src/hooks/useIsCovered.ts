import { createContext, useContext } from 'react';

export const IsCoveredContext = createContext(false);

/** Whether the lock or the privacy cover hides the calling component. */
export function useIsCovered(): boolean {
  return useContext(IsCoveredContext);
}

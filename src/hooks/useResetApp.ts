import { createContext, useContext } from 'react';

export const ResetAppContext = createContext<(() => void) | null>(null);

/** Returns a function that discards every screen and cache, and runs start-up again. */
export function useResetApp(): () => void {
  const resetApp = useContext(ResetAppContext);
  if (!resetApp) {
    throw new Error('useResetApp must be called inside ResetAppContext');
  }
  return resetApp;
}

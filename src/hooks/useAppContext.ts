import { createContext, useContext } from 'react';

import type { AppContext } from '@/actions/context';

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (!context) throw new Error('useAppContext requires an AppProviders ancestor');
  return context;
}

import { createContext, use } from 'react';

import type { AppContext } from '../db/appContext';
import type { Session } from '../db/session';

export interface ScreenContext extends AppContext {
  session: Session;
}

export const AppContextProvider = createContext<ScreenContext | null>(null);

export function useAppContext(): ScreenContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext was called outside AppContextProvider');
  return context;
}

import type { PropsWithChildren } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { ThemeProvider } from '../../../ui/theme/ThemeProvider';
import { getActiveTheme } from '../getActiveTheme';

/** Renders nothing until the theme is read, so that no screen appears in the wrong colours. */
export function StoredThemeProvider({ children }: PropsWithChildren) {
  const { data: theme = 'system', isPending } = useDatabaseQuery(getActiveTheme);
  return isPending ? null : <ThemeProvider name={theme}>{children}</ThemeProvider>;
}

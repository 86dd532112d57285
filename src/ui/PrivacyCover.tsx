import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme/useTheme';

/** With the app lock on, content is `covered` in the background and `hidden` while locked. */
export type ContentVisibility = 'visible' | 'covered' | 'hidden';

export const ContentVisibilityContext = createContext<ContentVisibility>('visible');

/** Each window needs one, since the first frame after a resume is drawn before the app can lock. */
export function PrivacyCover() {
  const { colors } = useTheme();
  if (use(ContentVisibilityContext) === 'visible') return null;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]} />;
}

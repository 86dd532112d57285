import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon } from '../Icon';
import { createPaperTheme } from './libraryThemes';
import { THEMES, type ThemeName } from './tokens';
import { ThemeContext } from './useTheme';

const PAPER_SETTINGS = {
  icon: ({ name, size }: { name: string; size: number }) => <Icon name={name} size={size} />,
};

export function ThemeProvider({
  name,
  children,
}: PropsWithChildren<{ name: ThemeName | 'system' }>) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[name === 'system' ? systemThemeName : name];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: theme.colors.page }}>{children}</View>
      </PaperProvider>
    </ThemeContext>
  );
}

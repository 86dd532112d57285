import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return areLoaded || error !== null;
}

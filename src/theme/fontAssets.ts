import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import { TYPEFACES } from './tokens';

/** These packages hold font files, which are bundled with the app. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [TYPEFACES.medium]: Montserrat_500Medium,
  [TYPEFACES.semiBold]: Montserrat_600SemiBold,
  [TYPEFACES.bold]: Montserrat_700Bold,
  [TYPEFACES.mono]: JetBrainsMono_500Medium,
  ...MaterialCommunityIcons.font,
};

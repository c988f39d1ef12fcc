import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { fontFamily } from '@/theme/scale';
import regular from '../../generated/inter-regular.woff2';
import semibold from '../../generated/inter-semibold.woff2';
import icons from '../../generated/ionicons.woff2';

/** The subsets that scripts/build-web-fonts.mjs makes; the whole fonts weigh more than the app. */
export const FONT_FILES: Record<string, FontSource> = {
  [fontFamily.regular]: regular,
  [fontFamily.strong]: semibold,
  [Ionicons.getFontFamily()]: icons,
};

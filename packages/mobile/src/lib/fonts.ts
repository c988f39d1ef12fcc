import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { fontFamily } from '@/theme/scale';

export const FONT_FILES: Record<string, FontSource> = {
  [fontFamily.regular]: Inter_400Regular,
  [fontFamily.strong]: Inter_600SemiBold,
  ...Ionicons.font,
};

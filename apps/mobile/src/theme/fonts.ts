import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { face } from './lettering';

export const FONT_FILES = {
  ...Ionicons.font,
  [face.plain]: Inter_400Regular,
  [face.firm]: Inter_600SemiBold,
  [face.heavy]: Inter_800ExtraBold,
};

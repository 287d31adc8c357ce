import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansMyanmar_400Regular } from '@expo-google-fonts/noto-sans-myanmar/400Regular';
import { NotoSansMyanmar_700Bold } from '@expo-google-fonts/noto-sans-myanmar/700Bold';
import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  NotoSansMyanmar_400Regular,
  NotoSansMyanmar_700Bold,
  Feather,
};

import type { FontWeight } from './theme';

export const fontFiles: Record<FontWeight, number> = {
  '400': require('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
  '600': require('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
  '700': require('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
  '800': require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  '900': require('@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf'),
};

export const iconFile: number = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf');

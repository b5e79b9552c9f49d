import { Asset } from 'expo-asset';
import { StyleSheet, type TextStyle } from 'react-native';

import { fontFiles } from '@/constants/fonts';
import type { FontWeight } from '@/constants/theme';

/** The browser swaps each weight in when it arrives, so that no screen waits for it. */
export async function loadTypeface(): Promise<void> {
  for (const [weight, file] of Object.entries(fontFiles)) {
    document.fonts.add(new FontFace('Nunito', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }));
  }
}

export function useTypeface(weight: FontWeight): TextStyle {
  return styles[weight];
}

const fontFamily = 'Nunito, sans-serif';

const styles = StyleSheet.create({
  '400': { fontFamily, fontWeight: '400' },
  '600': { fontFamily, fontWeight: '600' },
  '700': { fontFamily, fontWeight: '700' },
  '800': { fontFamily, fontWeight: '800' },
  '900': { fontFamily, fontWeight: '900' },
});

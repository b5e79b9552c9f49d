import { Asset } from 'expo-asset';
import { StyleSheet, type TextStyle } from 'react-native';
import { create } from 'zustand';

import { fontFiles, iconFile } from '@/constants/fonts';
import type { FontWeight } from '@/constants/theme';

const useHasIcons = create(() => false);

const source = (file: number): string => `url("${Asset.fromModule(file).uri}")`;

/** The browser swaps each weight in when it arrives, so that no screen waits for it. */
export async function loadTypeface(): Promise<void> {
  for (const [weight, file] of Object.entries(fontFiles)) {
    const face = new FontFace('Nunito', source(file), { weight, display: 'swap' });
    document.fonts.add(face);
    // Fetched while the database opens, which usually saves laying the first screen out twice.
    face.load().catch(() => undefined);
  }
  document.fonts.add(await new FontFace('Feather', source(iconFile)).load());
  useHasIcons.setState(true, true);
}

export function useTypeface(weight: FontWeight): TextStyle {
  return styles[weight];
}

/** Nothing until the font has loaded. */
export function useIconFace(): TextStyle | undefined {
  return useHasIcons() ? styles.icon : undefined;
}

const fontFamily = 'Nunito, sans-serif';

const styles = StyleSheet.create({
  '400': { fontFamily, fontWeight: '400' },
  '600': { fontFamily, fontWeight: '600' },
  '700': { fontFamily, fontWeight: '700' },
  '800': { fontFamily, fontWeight: '800' },
  '900': { fontFamily, fontWeight: '900' },
  icon: { fontFamily: 'Feather', userSelect: 'none' },
});

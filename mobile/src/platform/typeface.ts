import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';

import { fontFiles, iconFile } from '@/constants/fonts';
import type { FontWeight } from '@/constants/theme';

const useLoaded = create(() => false);

export async function loadTypeface(): Promise<void> {
  const weights = Object.entries(fontFiles).map(([weight, file]) => [`Nunito${weight}`, file]);
  await loadAsync({ ...Object.fromEntries(weights), Feather: iconFile });
  useLoaded.setState(true, true);
}

/** The system's font stands in until ours has loaded, so that no screen waits for it. */
export function useTypeface(weight: FontWeight): TextStyle {
  return useLoaded() ? { fontFamily: `Nunito${weight}` } : { fontWeight: weight };
}

const iconFace = { fontFamily: 'Feather' };

/** Nothing until the font has loaded. */
export function useIconFace(): TextStyle | undefined {
  return useLoaded() ? iconFace : undefined;
}

import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';

import { fontFiles } from '@/constants/fonts';
import type { FontWeight } from '@/constants/theme';

const useLoaded = create(() => false);

export async function loadTypeface(): Promise<void> {
  await loadAsync(Object.fromEntries(Object.entries(fontFiles).map(([weight, file]) => [`Nunito${weight}`, file])));
  useLoaded.setState(true, true);
}

/** The system's font stands in until ours has loaded, so that no screen waits for it. */
export function useTypeface(weight: FontWeight): TextStyle {
  return useLoaded() ? { fontFamily: `Nunito${weight}` } : { fontWeight: weight };
}

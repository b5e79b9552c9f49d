import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Picked } from './pickers';

export const CAN_DROP_FILES = true;

export function useDroppedFiles(onDrop: (files: Picked[]) => void): boolean {
  const isFocused = useIsFocused();
  const [isOver, setOver] = useState(false);

  const follow = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Left to itself, the browser would open the file in the app's place.
    event.preventDefault();
    setOver(event.type === 'dragover' || (event.type === 'dragleave' && event.relatedTarget !== null));
    if (event.type === 'drop') onDrop([...event.dataTransfer.files].map((file) => ({ name: file.name, file })));
  });

  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => follow(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, [isFocused]);

  return isOver;
}

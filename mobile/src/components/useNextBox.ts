import { createContext, use, useEffect, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** The text boxes of the form around, in no particular order. */
export const FormBoxes = createContext<Set<TextInput> | undefined>(undefined);

const FOLLOWING = 4;

// Asked of the layout, since a field that appears after a choice mounts later than those below it.
function isBefore(one: TextInput, other: TextInput): boolean {
  return (one.compareDocumentPosition(other) & FOLLOWING) !== 0;
}

/** Inside a form, gives the props that make Return move to the next box, or close the keyboard after the last. */
export function useNextBox(box: RefObject<TextInput | null>): TextInputProps | undefined {
  const boxes = use(FormBoxes);

  useEffect(() => {
    const mounted = box.current;
    if (!mounted) return;
    boxes?.add(mounted);
    return () => void boxes?.delete(mounted);
  }, [box, boxes]);

  if (!boxes) return undefined;
  return {
    enterKeyHint: 'next',
    // The default would drop the keyboard and raise it again between boxes.
    submitBehavior: 'submit',
    onSubmitEditing() {
      const here = box.current;
      if (!here) return;
      const [next] = [...boxes].filter((other) => isBefore(here, other)).sort((a, b) => (isBefore(a, b) ? -1 : 1));
      if (next) next.focus();
      else here.blur();
    },
  };
}

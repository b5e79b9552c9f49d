import { useFocusEffect, useIsFocused } from '@react-navigation/native';

import { keepAwake } from '@/platform/keepAwake';
import { useHoldScreen } from '@/stores/holds';

/** While someone else copies from the screen, it neither dims nor gives way to a sign-in. */
export function useShownAtDesk(): void {
  useFocusEffect(keepAwake);
  useHoldScreen(useIsFocused());
}

import { t } from '@care-binder/core/i18n';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useUnloadGuard } from '@/platform/unloadGuard';
import { confirm } from '@/stores/confirm';
import { useHoldScreen } from '@/stores/holds';

/** Asks before a screen with unsaved work is left. The function that it returns lifts the guard, for after saving. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const isLifted = useRef(false);
  useHoldScreen(hasUnsavedWork);
  useUnloadGuard(hasUnsavedWork);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave =
      isLifted.current ||
      (await confirm({
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        confirmLabel: t('common.form.discard'),
        cancelLabel: t('common.form.keepEditing'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}

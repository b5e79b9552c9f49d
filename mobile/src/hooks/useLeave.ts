import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to the nearest first screen when this one was opened from a link or a reload. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  const { profileId } = (useRoute().params ?? {}) as { profileId?: string };
  return useCallback(() => {
    if (navigation.canGoBack()) return navigation.goBack();
    const stack = navigation.getParent() ?? navigation;
    const [home = ''] = stack.getState()?.routeNames ?? [];
    stack.dispatch(
      profileId && home === 'Profiles' ? StackActions.replace('Profile', { profileId }) : StackActions.replace(home),
    );
  }, [navigation, profileId]);
}

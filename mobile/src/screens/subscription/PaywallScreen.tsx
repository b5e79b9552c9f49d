import { t } from '@care-binder/core/i18n';
import { useEffect, type ReactElement } from 'react';

import { Header } from '@/components/Header';
import { useLeave } from '@/hooks/useLeave';
import type { ScreenProps } from '@/navigation/types';
import { useSubscription } from '@/stores/subscription';
import { toast } from '@/stores/toast';

import { Paywall } from './Paywall';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const isActive = useSubscription(({ active }) => active);
  const leave = useLeave();

  useEffect(() => {
    if (!isActive) return;
    toast(t('subscription.restored'));
    leave();
  }, [isActive, leave]);

  return (
    <Paywall
      reason={route.params?.reason === 'assistant' ? 'assistant' : 'profile'}
      header={<Header title={t('subscription.title')} />}
    />
  );
}

import { t } from '@care-binder/core/i18n';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { EmergencyBanner } from '@/components/EmergencyBanner';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTask } from '@/hooks/useTask';
import { purchaseSubscription } from '@/stores/subscription';

import { useBillingMode } from './useBillingMode';
import { useRestore } from './useRestore';

export type PaywallReason = 'assistant' | 'profile';

interface PaywallProps {
  reason: PaywallReason;
  header?: ReactNode;
}

/** A whole screen. Someone may land here in an emergency, so the banner stays in view. */
export function Paywall({ reason, header }: PaywallProps): ReactElement {
  const billing = useBillingMode();
  const purchase = useTask(purchaseSubscription);
  const restore = useRestore();
  return (
    <Screen header={header} pinned={<EmergencyBanner />}>
      <Text variant="heading" level={2}>
        {t(`subscription.paywall.${reason}`)}
      </Text>
      <Group>
        <Row
          icon="message-circle"
          title={t('subscription.paywall.assistantTitle')}
          subtitle={t('subscription.paywall.assistantText')}
        />
        <Row
          icon="users"
          title={t('subscription.paywall.profilesTitle')}
          subtitle={t('subscription.paywall.profilesText')}
        />
      </Group>
      <Text color="muted">{t('subscription.paywall.free')}</Text>
      {billing === 'operator' ? (
        <Notice tone="info" text={t('subscription.paywall.byOperator')} />
      ) : (
        <>
          <Button label={t('subscription.paywall.turnOn')} {...purchase} />
          <Text variant="caption" centered>
            {t('subscription.paywall.noPayment')}
          </Text>
        </>
      )}
      <Button meaning="secondary" label={t('subscription.restore')} {...restore} />
    </Screen>
  );
}

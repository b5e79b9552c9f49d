import { calendarDateOf } from '@care-binder/core/dates';
import { formatLongDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Row } from '@/components/Row';
import { space } from '@/constants/theme';
import { useTask } from '@/hooks/useTask';
import { View } from '@/platform/primitives';
import { cancelSubscription, purchaseSubscription, useSubscription } from '@/stores/subscription';

import { useBillingMode } from './useBillingMode';
import { useRestore } from './useRestore';

export function SubscriptionSettings(): ReactElement {
  const { active, expiresAt } = useSubscription();
  const billing = useBillingMode();
  const toggle = useTask(active ? cancelSubscription : purchaseSubscription);
  const restore = useRestore();
  const until =
    active && expiresAt ? t('subscription.until', { date: formatLongDate(calendarDateOf(expiresAt)) }) : undefined;
  return (
    <Group label={t('subscription.title')}>
      <Row
        title={t(active ? 'subscription.active' : 'subscription.inactive')}
        subtitle={until ?? t('subscription.covers')}
        trailing={
          <Button
            compact
            meaning="link"
            label={t('subscription.restoreShort')}
            spokenLabel={t('subscription.restore')}
            {...restore}
          />
        }
      />
      {billing === 'local' && (
        <View style={styles.debug}>
          <Checkbox
            label={t('subscription.debugSwitch')}
            hint={t('subscription.debugHint')}
            checked={active}
            onChange={toggle.onPress}
          />
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ debug: { paddingHorizontal: space.lg, paddingVertical: space.sm } });

import { fieldLabel } from '@care-binder/core/format';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

import { CallInsurer } from './CallInsurer';
import { CardButtons } from './CardButtons';
import { CopyableValue } from './CopyableValue';
import { PlanBadges } from './PlanBadges';

/** In the order that a desk asks for them. */
const ASKED_FOR = ['memberId', 'groupId', 'subscriber', 'rxBin', 'rxPcn', 'rxGroup'] as const;

export function DeskPlan({ plan }: { plan: BinderRecord<'insurance'> }): ReactElement {
  const { data } = plan;
  return (
    <Stack style={styles.plan}>
      <Group>
        <Stack gap="xs" style={styles.heading}>
          <Text variant="heading" level={2}>
            {data.carrier}
          </Text>
          {!!data.planName && <Text>{data.planName}</Text>}
          <PlanBadges plan={data} />
        </Stack>
        {ASKED_FOR.filter((name) => data[name]).map((name) => (
          <CopyableValue key={name} label={fieldLabel('insurance', name)} value={data[name]!} />
        ))}
      </Group>
      <CallInsurer plan={data} />
      <CardButtons plan={plan} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  plan: { marginBottom: space.lg },
  heading: { padding: space.lg },
});

import { moveSituation, moveStep, type Situation } from '@care-binder/core/escalation';
import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { Change } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space, TAP_SIZE } from '@/constants/theme';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { save } from '@/hooks/writes';
import { Pressable } from '@/platform/primitives';

import { NumberedStep } from './NumberedStep';

interface SituationCardProps {
  profileId: string;
  situation: Situation;
  situations: readonly Situation[];
  index: number;
}

export function SituationCard({ profileId, situation, situations, index }: SituationCardProps): ReactElement {
  const { add, edit } = useRecordLinks();
  const { name, steps } = situation;
  const label = name || t('emergency.steps.general');
  return (
    <Group>
      <Inline style={styles.heading}>
        <Stack grow>
          <Text variant="largeTitle" weight="900" level={2}>
            {label}
          </Text>
        </Stack>
        <Movers
          name={label}
          index={index}
          count={situations.length}
          move={(by) => moveSituation(situations, index, by)}
        />
      </Inline>
      {steps.map((step, place) => (
        <Inline key={step.id} gap="none">
          <Pressable
            role="button"
            onPress={() => edit(step)}
            style={({ pressed }) => [styles.step, pressed && styles.pressed]}
          >
            <NumberedStep number={place + 1} text={step.data.text} variant="title" />
          </Pressable>
          <Movers
            name={t('emergency.steps.numbered', { number: place + 1, situation: label })}
            index={place}
            count={steps.length}
            move={(by) => moveStep(situation, place, by)}
          />
        </Inline>
      ))}
      <Button
        meaning="link"
        icon="plus"
        label={kindLabel('escalationStep', 'add')}
        spokenLabel={t('emergency.steps.addTo', { situation: label })}
        onPress={() => add(profileId, 'escalationStep', { situation: name })}
      />
    </Group>
  );
}

interface MoversProps {
  name: string;
  index: number;
  count: number;
  move: (by: -1 | 1) => Change[];
}

/** Buttons rather than dragging, which needs two free hands and is closed to a screen reader. */
function Movers({ name, index, count, move }: MoversProps): ReactElement | null {
  if (count < 2) return null;
  return (
    <Inline gap="none" style={styles.movers}>
      <IconButton
        icon="arrow-up"
        label={t('emergency.steps.up', { name })}
        disabled={index === 0}
        onPress={() => save(move(-1))}
      />
      <IconButton
        icon="arrow-down"
        label={t('emergency.steps.down', { name })}
        disabled={index === count - 1}
        onPress={() => save(move(1))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 52, paddingLeft: space.lg, backgroundColor: colors.tint },
  step: { flex: 1, minHeight: TAP_SIZE, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
  pressed: { backgroundColor: colors.tint },
  movers: { paddingRight: space.xs },
});

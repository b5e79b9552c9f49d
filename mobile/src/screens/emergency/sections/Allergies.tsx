import { choiceLabel, kindLabel } from '@care-binder/core/format';
import type { Entry } from '@care-binder/core/summaries';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

import { Line, Panel, Remarks, type SectionProps } from './Panel';

export function Allergies({ summary: { allergies, profile } }: SectionProps): ReactElement {
  return (
    <Panel title={kindLabel('allergy', 'many')} listing={allergies} isNone={profile?.data.noKnownAllergies}>
      {allergies.entries.map((allergy) => (
        <Allergy key={allergy.id} {...allergy} />
      ))}
    </Panel>
  );
}

function Allergy({ data: { substance, severity, reaction, notes }, cautions }: Entry<'allergy'>): ReactElement {
  const isSevere = severity === 'severe';
  const ink = isSevere ? 'emergency' : 'title';
  return (
    <Line tone={isSevere ? 'emergency' : undefined} cautions={cautions}>
      <Inline wrap gap="none" style={styles.words}>
        {isSevere && <Icon name="alert-triangle" color={ink} />}
        <Text variant={isSevere ? 'heading' : 'largeTitle'} color={ink} style={styles.wraps}>
          {substance}
        </Text>
        <Text variant="label" weight="800" color={isSevere ? ink : 'muted'}>
          {choiceLabel(severity)}
        </Text>
      </Inline>
      {!!reaction && (
        <Text variant="title" weight="600">
          {reaction}
        </Text>
      )}
      <Remarks remarks={[notes]} />
    </Line>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: space.sm },
  wraps: { maxWidth: '100%' },
});

import type { Kind } from '@care-binder/core/records';
import type { EmergencySummary, Listing } from '@care-binder/core/summaries';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space, tones, type Tone } from '@/constants/theme';

export interface SectionProps {
  summary: EmergencySummary;
  /** For jumping to it. */
  ref?: Ref<View>;
}

interface PanelProps {
  title: string;
  /** Beside the title. */
  aside?: string;
  /** Gives the panel its warnings, and its words when it is empty. */
  listing?: Listing<Kind>;
  /** Whether being empty is an answer, rather than a gap. */
  isNone?: boolean;
  ref?: Ref<View>;
  children: ReactNode;
}

/** One section of the summary: a titled card of lines. */
export function Panel({ title, aside, listing, isNone, ref, children }: PanelProps): ReactElement {
  return (
    <View ref={ref} collapsable={false}>
      <Card flush>
        <Inline wrap gap="xs" style={styles.heading}>
          <Text variant="label" weight="900" level={2} style={styles.title}>
            {title}
          </Text>
          {!!aside && <Text variant="caption">{aside}</Text>}
        </Inline>
        {listing?.warnings.map((warning) => (
          <Line key={warning}>
            <Notice text={warning} />
          </Line>
        ))}
        {!!listing?.whenEmpty && (
          <Line tone={isNone ? undefined : 'attention'}>
            <Text variant="largeTitle" color={isNone ? 'title' : 'attention'}>
              {listing.whenEmpty}
            </Text>
          </Line>
        )}
        {children}
      </Card>
    </View>
  );
}

export function GroupHeading({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <Line tone={tone}>
      <Text variant="title" weight="900" level={3} color={tone === 'emergency' ? 'emergency' : 'title'}>
        {label}
      </Text>
    </Line>
  );
}

interface LineProps {
  tone?: Tone;
  cautions?: readonly string[];
  children: ReactNode;
}

export function Line({ tone, cautions = [], children }: LineProps): ReactElement {
  return (
    <View style={[styles.line, tone && { backgroundColor: tones[tone].ground }]}>
      {children}
      <Cautions cautions={cautions} />
    </View>
  );
}

export function Cautions({ cautions }: { cautions: readonly string[] }): ReactElement[] {
  return cautions.map((caution) => <Badge key={caution} tone="attention" icon="alert-circle" label={caution} />);
}

export function Remarks({ remarks }: { remarks: readonly (string | undefined)[] }): ReactNode {
  return remarks.map((remark, index) => !!remark && <Text key={index}>{remark}</Text>);
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: space.lg, paddingTop: 6, paddingBottom: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
  line: { paddingHorizontal: space.lg, paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.hairline },
});

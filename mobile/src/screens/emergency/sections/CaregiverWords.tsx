import { t } from '@care-binder/core/i18n';
import { caregiverWords } from '@care-binder/core/summaries';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';

import { Line, Panel, type SectionProps } from './Panel';

export function CaregiverWords({ summary: { profile } }: SectionProps): ReactElement | null {
  const words = profile ? caregiverWords(profile.data) : [];
  if (words.length === 0) return null;
  return (
    <Panel title={t('emergency.caregiverWords')}>
      {words.map(({ label, value }) => (
        <Line key={label}>
          <Text variant="largeTitle" level={3}>
            {label}
          </Text>
          <Text variant="reading">{value}</Text>
        </Line>
      ))}
    </Panel>
  );
}

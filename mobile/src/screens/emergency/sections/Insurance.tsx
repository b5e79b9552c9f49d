import { choiceLabel, joinParts, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { Line, Panel, Remarks, type SectionProps } from './Panel';

export function Insurance({ summary: { insurance } }: SectionProps): ReactElement | null {
  const navigation = useNavigation();
  const profileId = insurance.entries[0]?.profileId;
  if (!profileId && insurance.warnings.length === 0) return null;
  return (
    <Panel title={kindLabel('insurance', 'many')} listing={insurance}>
      {insurance.entries.map(({ id, data: { carrier, rank, planName }, cautions }) => (
        <Line key={id} cautions={cautions}>
          <Text variant="largeTitle">{carrier}</Text>
          <Remarks remarks={[joinParts(rank && choiceLabel(rank), planName)]} />
        </Line>
      ))}
      {!!profileId && (
        <Line>
          <Button
            meaning="link"
            icon="credit-card"
            label={t('insurance.frontDesk.open')}
            onPress={() => navigation.navigate('FrontDesk', { profileId })}
          />
        </Line>
      )}
    </Panel>
  );
}

import { t } from '@care-binder/core/i18n';
import { plansByCoverage } from '@care-binder/core/insurance';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useToday } from '@/stores/clock';

import { RecordSection } from '../records/RecordSection';
import { PlanBadges } from './PlanBadges';

export function InsuranceSection({ profileId }: ProfileProps): ReactElement {
  const navigation = useNavigation();
  const { open } = useRecordLinks();
  const today = useToday();
  return (
    <RecordSection
      profileId={profileId}
      kind="insurance"
      empty={{ title: t('insurance.empty'), hint: t('insurance.emptyHint') }}
      intro={
        <Button
          icon="credit-card"
          label={t('insurance.frontDesk.open')}
          onPress={() => navigation.navigate('FrontDesk', { profileId })}
        />
      }
      groups={(plans) => {
        const byCoverage = plansByCoverage(plans, today);
        return (['current', 'later', 'past'] as const).map((coverage) => ({
          label: t(`insurance.groups.${coverage}`),
          records: byCoverage[coverage],
        }));
      }}
      row={(plan) => (
        <Row title={plan.data.carrier} subtitle={plan.data.planName} onPress={() => open(plan)}>
          <Text variant="detail">{t('insurance.member', { id: plan.data.memberId })}</Text>
          <PlanBadges plan={plan.data} />
        </Row>
      )}
    />
  );
}

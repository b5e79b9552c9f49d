import { formatAge, formatDate, formatLongDate, formatWeight, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useToday } from '@/stores/clock';

import { ProfileAvatar } from '../../profiles/ProfileAvatar';

export function ChildCard({ profile }: { profile: BinderRecord<'profile'> }): ReactElement {
  const { name, dateOfBirth, weightKg, weighedOn } = profile.data;
  const today = useToday();
  const { edit } = useRecordLinks();
  const weight = weightKg === undefined ? undefined : formatWeight(weightKg);
  return (
    <Card flush>
      <Row
        title={name}
        subtitle={joinParts(formatAge(dateOfBirth, today), formatLongDate(dateOfBirth))}
        leading={<ProfileAvatar profile={profile} size={56} />}
        onPress={() => edit(profile)}
      >
        {weight && (
          <Text variant="detail">
            {weighedOn ? t('binder.home.weighed', { weight, date: formatDate(weighedOn) }) : weight}
          </Text>
        )}
      </Row>
    </Card>
  );
}

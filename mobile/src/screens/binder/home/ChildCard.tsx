import { formatDate, formatWeight } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { ProfileRow } from '../../profiles/ProfileRow';

export function ChildCard({ profile }: { profile: BinderRecord<'profile'> }): ReactElement {
  const { weightKg, weighedOn } = profile.data;
  const { edit } = useRecordLinks();
  const weight = weightKg === undefined ? undefined : formatWeight(weightKg);
  return (
    <Card flush>
      <ProfileRow profile={profile} onPress={() => edit(profile)}>
        {weight && (
          <Text variant="detail">
            {weighedOn ? t('binder.home.weighed', { weight, date: formatDate(weighedOn) }) : weight}
          </Text>
        )}
      </ProfileRow>
    </Card>
  );
}

import { formatAge, formatLongDate, joinParts } from '@care-binder/core/format';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement, ReactNode } from 'react';

import { Row } from '@/components/Row';
import { useToday } from '@/stores/clock';

import { ProfileAvatar } from './ProfileAvatar';

interface ProfileRowProps {
  profile: BinderRecord<'profile'>;
  onPress: () => void;
  children?: ReactNode;
}

export function ProfileRow({ profile, onPress, children }: ProfileRowProps): ReactElement {
  const { name, dateOfBirth } = profile.data;
  const today = useToday();
  return (
    <Row
      title={name}
      subtitle={joinParts(formatAge(dateOfBirth, today), formatLongDate(dateOfBirth))}
      leading={<ProfileAvatar profile={profile} size={56} />}
      onPress={onPress}
    >
      {children}
    </Row>
  );
}

import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';

export function ProfileAvatar({ profile, size }: { profile: BinderRecord<'profile'>; size: number }): ReactElement {
  return <Avatar id={profile.id} name={profile.data.name} size={size} />;
}

import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { usePicture } from '@/files/hooks';

export function ProfileAvatar({ profile, size }: { profile: BinderRecord<'profile'>; size: number }): ReactElement {
  const uri = usePicture(profile.data.photoKey, 'image/jpeg', 'thumbnail');
  return (
    <Avatar id={profile.id} name={profile.data.name} size={size}>
      {uri && <Image testID="profile-photo" source={{ uri }} style={{ width: size, height: size }} />}
    </Avatar>
  );
}

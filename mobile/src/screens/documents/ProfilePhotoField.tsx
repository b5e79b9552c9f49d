import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { remove, type BinderRecord, type Change } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { createDocument, draftOf } from '@/files/drafts';
import { FieldFrame } from '@/forms/FieldFrame';

import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { IntakeNotices } from './adding/IntakeNotices';
import { SourceButtons } from './adding/SourceButtons';
import { useFileField } from './adding/useFileField';

/** Saves a new photo's document with the profile, and deletes that of the photo that it replaces. */
export function photoChanges(before: BinderRecord<'profile'>, photoKey: string | undefined): Change[] {
  const oldKey = before.data.photoKey;
  if (photoKey === oldKey) return [];
  const draft = draftOf(photoKey);
  const details = {
    title: t('documents.photo.title'),
    category: 'other',
    docDate: calendarDateOf(new Date()),
  } as const;
  return [...(draft ? [createDocument(draft, before.id, details)] : []), ...(oldKey ? [remove({ id: oldKey })] : [])];
}

export function ProfilePhotoField({ profile }: { profile: BinderRecord<'profile'> }): ReactElement {
  const { id, intake, clear } = useFileField('photoKey', { photoSize: 'portrait', takesOnlyPhotos: true });
  const label = t('documents.photo.label');
  return (
    <FieldFrame optional label={label} hint={t('documents.photo.hint')}>
      <Inline gap="md">
        <ProfileAvatar profile={{ ...profile, data: { ...profile.data, photoKey: id } }} size={72} />
        {id && <Button compact meaning="link" label={t('documents.photo.remove')} onPress={clear} />}
      </Inline>
      <SourceButtons intake={intake} sources={['camera', 'photos']} purpose={label} />
      <IntakeNotices intake={intake} />
    </FieldFrame>
  );
}

import { formatAge } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Group } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useRecords } from '@/hooks/useBinder';
import type { ProfileProps } from '@/navigation/area';
import type { RootNavigation } from '@/navigation/types';
import { useToday } from '@/stores/clock';

import { ProfileAvatar } from '../../profiles/ProfileAvatar';

export function SiblingSwitch({ profileId }: ProfileProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const siblings = useRecords(null, 'profile').data?.records.filter(({ id }) => id !== profileId) ?? [];
  if (siblings.length === 0) return null;

  function switchTo(id: string): void {
    setOpen(false);
    navigation.replace('Profile', { profileId: id });
  }

  return (
    <>
      <IconButton icon="users" label={t('binder.profiles.switch')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('binder.profiles.switch')} onClose={() => setOpen(false)}>
          <Group>
            {siblings.map((sibling) => (
              <Row
                key={sibling.id}
                title={sibling.data.name}
                subtitle={formatAge(sibling.data.dateOfBirth, today)}
                leading={<ProfileAvatar profile={sibling} size={48} />}
                onPress={() => switchTo(sibling.id)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

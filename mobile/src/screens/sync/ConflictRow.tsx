import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { kindIcons } from '@/constants/kindIcons';

import { useConflictSides } from './useConflictSides';

interface ConflictRowProps {
  conflict: BinderRecord<'conflict'>;
  /** Whose binder it is in, where a list holds several. */
  person?: string;
}

export function ConflictRow({ conflict, person }: ConflictRowProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useConflictSides(conflict);
  return (
    <Row
      icon={kindIcons.conflict}
      tone="attention"
      title={t('sync.conflict.title')}
      subtitle={joinParts(person, name)}
      onPress={() => navigation.navigate('Conflict', { profileId: conflict.profileId, conflictId: conflict.id })}
    />
  );
}

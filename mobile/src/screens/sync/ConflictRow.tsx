import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { kindIcons } from '@/constants/kindIcons';
import { useSession } from '@/stores/session';

import { useConflictSides } from './useConflictSides';

interface ConflictRowProps {
  conflict: BinderRecord<'conflict'>;
  /** Whose binder it is in, where a list holds several. */
  person?: string;
}

export function ConflictRow({ conflict, person }: ConflictRowProps): ReactElement {
  const navigation = useNavigation();
  // The front desk also opens after a session has ended, when the conflict's own screen does not.
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const open = (): void => navigation.navigate('Conflict', { profileId: conflict.profileId, conflictId: conflict.id });
  const { name } = useConflictSides(conflict);
  return (
    <Row
      icon={kindIcons.conflict}
      tone="attention"
      title={t('sync.conflict.title')}
      subtitle={joinParts(person, name)}
      onPress={isSignedIn ? open : undefined}
    />
  );
}

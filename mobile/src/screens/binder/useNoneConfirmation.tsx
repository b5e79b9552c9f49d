import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRecord } from '@/hooks/useBinder';
import { save } from '@/hooks/writes';

const CONFIRMATIONS = {
  allergy: { field: 'noKnownAllergies', words: 'binder.allergies' },
  medication: { field: 'noMedications', words: 'medications' },
} as const;

export type ConfirmableKind = keyof typeof CONFIRMATIONS;

/** What an empty list of allergies or medications says, with the button that confirms or withdraws "none". */
export function useNoneConfirmation(
  profileId: string,
  kind: ConfirmableKind,
): { title: string; hint: string; actions: ReactElement } {
  const { field, words } = CONFIRMATIONS[kind];
  const isConfirmed = !!useRecord('profile', profileId).data?.data[field];
  const toggle = (): Promise<boolean> =>
    save([{ action: 'update', kind: 'profile', id: profileId, fields: { [field]: isConfirmed ? undefined : true } }]);
  return {
    title: t(`${words}.${isConfirmed ? 'none' : 'notRecorded'}`),
    hint: t(`${words}.${isConfirmed ? 'noneHint' : 'hint'}`),
    actions: (
      <Button
        compact
        meaning="secondary"
        label={isConfirmed ? t('binder.allergies.withdraw') : t(`${words}.none`)}
        onPress={toggle}
      />
    ),
  };
}

import { choiceLabel, joinParts, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { contactOf, lastVisitWith, providerOf, type Provider } from '@care-binder/core/visits';
import { useRef, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Inline, Stack } from '@/components/Stack';
import { binder } from '@/db';
import { fieldsOf } from '@/forms/RecordField';
import { useRecords } from '@/hooks/useBinder';

const Field = fieldsOf('visit');

function isClinician({ data }: BinderRecord<'contact'>): boolean {
  return data.role === 'doctor' || data.role === 'specialist';
}

/** Typed or picked. A name that is in Contacts is linked either way, and a new visit starts where the last one was. */
export function ProviderField({ profileId, isNew }: { profileId: string; isNew: boolean }): ReactElement {
  const { setValue, getValues, formState } = useFormContext();
  const contactId: string | null = useWatch({ name: 'contactId' });
  const contacts = useRecords(profileId, 'contact').data?.records ?? [];
  const linked = contacts.find(({ id }) => id === contactId)?.data;
  const [isChoosing, setChoosing] = useState(false);
  const filled = useRef({ location: '', timeZone: getValues('timeZone') as string });
  const [ownZone] = useState<string>(getValues('timeZone'));
  const shouldValidate = formState.isSubmitted;
  const set = (name: string, value: unknown): void => setValue(name, value, { shouldDirty: true, shouldValidate });

  async function adopt(provider: Provider): Promise<void> {
    set('contactId', provider.contactId ?? null);
    if (!isNew) return;
    const last = await lastVisitWith(binder, profileId, provider);
    if (getValues('provider') !== provider.provider) return;
    // Only what was filled in here is replaced, never what the caregiver entered.
    const place = { location: last?.data.location ?? '', timeZone: last?.data.timeZone ?? ownZone };
    for (const name of ['location', 'timeZone'] as const) {
      if (getValues(name) === filled.current[name]) set(name, (filled.current[name] = place[name]));
    }
  }

  function pick(contact: BinderRecord<'contact'>): void {
    setChoosing(false);
    set('provider', contact.data.name);
    void adopt(providerOf(contact));
  }

  return (
    <Stack gap="xs">
      <Field
        name="provider"
        remember
        autoCapitalize="words"
        suggestions={contacts.filter(isClinician).map(({ data }) => data.name)}
        onChangeText={(provider) => adopt({ provider, contactId: contactOf({ provider }, contacts)?.id })}
      />
      {contacts.length > 0 && (
        <Inline>
          <Button
            compact
            meaning="link"
            icon={linked ? 'user-check' : 'users'}
            label={linked ? t('visits.form.linked', { name: linked.name }) : t('visits.form.fromContacts')}
            onPress={() => setChoosing(true)}
          />
        </Inline>
      )}
      {isChoosing && (
        <Sheet title={kindLabel('contact', 'many')} onClose={() => setChoosing(false)}>
          <Group>
            {[...contacts.filter(isClinician), ...contacts.filter((one) => !isClinician(one))].map((contact) => (
              <Row
                key={contact.id}
                title={contact.data.name}
                subtitle={joinParts(
                  contact.data.specialty ?? choiceLabel(contact.data.role),
                  contact.data.organization,
                )}
                onPress={() => pick(contact)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </Stack>
  );
}

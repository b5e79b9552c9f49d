import { choiceLabel, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { CONTACT_ROLES } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { CallButton } from '@/components/CallButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { usePhoneFormat } from '@/hooks/usePhoneFormat';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';

import { RecordSection } from '../../records/RecordSection';

const Field = fieldsOf('contact');

export function ContactsScreen({ profileId }: ProfileProps): ReactElement {
  const { open } = useRecordLinks();
  const formatPhone = usePhoneFormat();
  return (
    <RecordSection
      profileId={profileId}
      kind="contact"
      empty={{ title: t('binder.contacts.empty'), hint: t('binder.contacts.hint') }}
      groups={(records) =>
        CONTACT_ROLES.map((role) => ({
          label: choiceLabel(role),
          records: records.filter(({ data }) => data.role === role),
        }))
      }
      row={(contact) => {
        const { name, specialty, organization, emergency } = contact.data;
        return (
          <Row
            title={name}
            subtitle={joinParts(specialty, organization)}
            trailing={<CallButton name={name} number={contact.data} />}
            onPress={() => open(contact)}
          >
            <Text>{formatPhone(contact.data)}</Text>
            {emergency && <Badge label={t('binder.contacts.emergency')} />}
          </Row>
        );
      }}
    />
  );
}

export function ContactForm(props: KindFormProps<'contact'>): ReactElement {
  return (
    <RecordForm {...props} carryOver={({ role }) => ({ role })}>
      <Field name="name" autoCapitalize="words" autoFocus={!props.record} />
      <Field name="phone" />
      <Field name="extension" inputMode="numeric" />
      <Field name="role" />
      <Field name="emergency" hint={t('binder.contacts.emergencyHint')} />
      <Field name="specialty" remember />
      <Field name="organization" remember autoCapitalize="words" />
      <Field name="notes" />
    </RecordForm>
  );
}

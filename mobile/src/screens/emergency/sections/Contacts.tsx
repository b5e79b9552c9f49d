import { fieldLabel, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { contactsByRole } from '@care-binder/core/summaries';
import { Fragment, type ReactElement } from 'react';

import { CallButton } from '@/components/CallButton';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePhoneFormat } from '@/hooks/usePhoneFormat';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { EditLink } from './EditLink';
import { GroupHeading, Line, Panel, Remarks, type SectionProps } from './Panel';

export function Contacts({ summary: { contacts, profile }, ref }: SectionProps): ReactElement {
  const { add } = useRecordLinks();
  const formatPhone = usePhoneFormat();
  const hospital = profile?.data.preferredHospital;
  return (
    <Panel ref={ref} title={t('emergency.contacts.title')} listing={contacts}>
      {contactsByRole(contacts.entries).map(({ label, entries }) => (
        <Fragment key={label}>
          <GroupHeading label={label} />
          {entries.map(({ id, data, cautions }) => (
            <Line key={id} cautions={cautions}>
              <Inline>
                <Stack grow gap="none">
                  <Text variant="largeTitle">{data.name}</Text>
                  <Text variant="title" selectable>
                    {formatPhone(data)}
                  </Text>
                  <Remarks remarks={[joinParts(data.specialty, data.organization), data.notes]} />
                </Stack>
                <CallButton name={data.name} number={data} />
              </Inline>
            </Line>
          ))}
        </Fragment>
      ))}
      {profile && contacts.entries.length === 0 && (
        <EditLink
          icon="plus"
          label={t('emergency.contacts.add')}
          onPress={() => add(profile.id, 'contact', { emergency: true })}
        />
      )}
      {!!hospital && (
        <>
          <GroupHeading label={fieldLabel('profile', 'preferredHospital')} />
          <Line>
            <Text variant="largeTitle">{hospital}</Text>
          </Line>
        </>
      )}
    </Panel>
  );
}

import { choiceLabel, fieldLabel, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import {
  contactOf,
  formatVisitEnd,
  formatVisitStart,
  visitStatus,
  visitTypeOf,
  type Visit,
} from '@care-binder/core/visits';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CallButton } from '@/components/CallButton';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRecords } from '@/hooks/useBinder';
import { usePhoneFormat } from '@/hooks/usePhoneFormat';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useNow } from '@/stores/clock';
import { toast } from '@/stores/toast';

const STATUS_TONES = { upcoming: 'info', done: 'quiet', cancelled: 'attention' } as const;

async function copyAddress(address: string): Promise<void> {
  toast(t(`visits.detail.${(await setStringAsync(address)) ? 'copied' : 'copyFailed'}`));
}

/** Who, when, where and why. */
export function VisitCard({ visit: { id, profileId, data } }: { visit: Visit }): ReactElement {
  const navigation = useNavigation();
  const { add } = useRecordLinks();
  const now = useNow();
  const formatPhone = usePhoneFormat();
  const contacts = useRecords(profileId, 'contact').data?.records;
  const contact = contacts && contactOf(data, contacts)?.data;
  const status = visitStatus(data, now);
  const { provider, reason, location } = data;
  const end = formatVisitEnd(data);

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" level={2} selectable>
          {provider}
        </Text>
        <Text variant="title">{formatVisitStart(data, now)}</Text>
        {!!end && <Text>{end}</Text>}
        <Inline wrap gap="xs">
          <Badge label={choiceLabel(status)} tone={STATUS_TONES[status]} />
          <Badge label={joinParts(choiceLabel(visitTypeOf(data)), contact?.specialty)} tone="quiet" />
        </Inline>
      </Stack>
      {!!reason && <Fact label={fieldLabel('visit', 'reason')} value={reason} />}
      {!!location && (
        <FactWith label={fieldLabel('visit', 'location')} value={location}>
          <IconButton
            look="tinted"
            icon="copy"
            label={t('visits.detail.copyAddress')}
            onPress={() => copyAddress(location)}
          />
        </FactWith>
      )}
      {contact ? (
        <FactWith label={fieldLabel('contact', 'phone')} value={formatPhone(contact)}>
          <CallButton name={contact.name} number={contact} />
        </FactWith>
      ) : (
        <FactWith label={fieldLabel('contact', 'phone')} value={contacts ? t('visits.detail.noContact') : ' '}>
          <IconButton
            look="tinted"
            icon="user-plus"
            label={t('visits.detail.addContact', { provider })}
            onPress={() => add(profileId, 'contact', { name: provider })}
          />
        </FactWith>
      )}
      <Button
        icon="clipboard"
        label={t('visits.sheet.title')}
        onPress={() => navigation.navigate('VisitSheet', { profileId, id })}
      />
    </Card>
  );
}

function FactWith({ children, ...fact }: { label: string; value: string; children: ReactNode }): ReactElement {
  return (
    <Inline>
      <Stack grow>
        <Fact {...fact} />
      </Stack>
      {children}
    </Inline>
  );
}

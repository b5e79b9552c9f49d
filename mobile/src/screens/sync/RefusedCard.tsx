import { refusalMessage } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import { isKnownKind } from '@care-binder/core/records';
import type { PendingRecord } from '@care-binder/core/store';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { replica } from '@/db';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useTask } from '@/hooks/useTask';
import { confirm } from '@/stores/confirm';
import { syncNow } from '@/sync';

import { recordName } from './recordName';

function askToDiscard({ kind }: PendingRecord): Promise<boolean> {
  return confirm({
    title: t('sync.refused.discardAsk'),
    message: t(kind === 'profile' ? 'sync.refused.discardProfile' : 'sync.refused.discardRecord'),
    confirmLabel: t('sync.refused.discardConfirm'),
    destructive: true,
  });
}

async function discardChange({ id }: PendingRecord): Promise<void> {
  await replica.discard(id);
  void syncNow();
}

/** A record that the server would not take: why, and what to do about it. */
export function RefusedCard({ record }: { record: PendingRecord }): ReactElement {
  const { id, kind, profileId, deleted, title } = record;
  const refusal = record.refusal ?? 'invalid';
  const navigation = useNavigation();
  const links = useRecordLinks();
  const discard = useTask(() => discardChange(record));
  const name = recordName(kind, title);
  const action = (label: string): Omit<ButtonProps, 'onPress'> => ({
    compact: true,
    meaning: 'secondary',
    label,
    spokenLabel: t('sync.named', { kind: label, title: name }),
  });
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="title">{name}</Text>
        <Text color="attention" weight="700">
          {refusalMessage(refusal)}
        </Text>
        <Text>{t([`sync.refused.advice.${refusal as 'other'}`, 'sync.refused.advice.other'])}</Text>
        <Inline wrap>
          {refusal === 'subscription_required' ? (
            <Button {...action(t('sync.refused.subscribe'))} onPress={() => navigation.navigate('Paywall')} />
          ) : (
            !deleted &&
            isKnownKind(kind) && (
              <Button {...action(t('sync.refused.open'))} onPress={() => links.open({ id, kind, profileId })} />
            )
          )}
          <Button
            {...action(t('sync.refused.discard'))}
            meaning="destructive"
            busy={discard.busy}
            onPress={async () => (await askToDiscard(record)) && discard.onPress()}
          />
        </Inline>
      </Stack>
    </Card>
  );
}

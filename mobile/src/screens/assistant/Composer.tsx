import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { EmergencyBanner } from '@/components/EmergencyBanner';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import type { ProfileProps } from '@/navigation/area';

import type { Chat } from './useChat';

/** The message box, under whatever became of the last message. */
export function Composer({ profileId, chat }: ProfileProps & { chat: Chat }): ReactElement {
  const { draft, status, type, send } = chat;
  return (
    <>
      {status.is === 'emergency' && <EmergencyReply profileId={profileId} />}
      {status.is === 'waiting' && (
        <Inline role="status">
          <ActivityIndicator aria-hidden color={colors.action} />
          <Text variant="detail">{t('assistant.waiting')}</Text>
        </Inline>
      )}
      {status.is === 'stuck' && (
        <Notice announce text={status.reason}>
          {status.retry && <Button compact meaning="secondary" label={t('common.retry')} onPress={status.retry} />}
        </Notice>
      )}
      <Inline>
        <Stack grow>
          <Input
            multiline
            lines={1}
            numberOfLines={2}
            label={t('assistant.message')}
            placeholder={t('assistant.message')}
            value={draft}
            onChangeText={type}
          />
        </Stack>
        <IconButton look="tinted" icon="send" label={t('assistant.send')} onPress={() => send(draft)} />
      </Inline>
    </>
  );
}

function EmergencyReply({ profileId }: ProfileProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Stack gap="sm" role="alert" aria-live="assertive">
      <EmergencyBanner />
      <Text variant="detail" color="body">
        {t('assistant.emergencyText')} {t('assistant.notSent')}
      </Text>
      <Button
        compact
        meaning="secondary"
        icon="alert-octagon"
        label={t('assistant.openEmergency')}
        onPress={() => navigation.navigate('Profile', { profileId, screen: 'Emergency' })}
      />
    </Stack>
  );
}

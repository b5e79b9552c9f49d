import { t } from '@care-binder/core/i18n';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import type { ProfileProps } from '@/navigation/area';
import { dial } from '@/platform/dial';
import { useSettings } from '@/stores/settings';
import { useSubscription } from '@/stores/subscription';

import { ProfileHeader } from '../records/ProfileHeader';
import { Paywall } from '../subscription/Paywall';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { useChat } from './useChat';

export function AssistantScreen({ profileId }: ProfileProps): ReactElement {
  const isSubscribed = useSubscription(({ active }) => active);
  const chat = useChat(profileId);
  const scroll = useRef<ScrollView>(null);
  useLeaveGuard(isSubscribed && chat.draft.trim() !== '');

  const header = <ProfileHeader profileId={profileId} title={t('common.tabs.Assistant')} />;
  if (!isSubscribed) return <Paywall reason="assistant" header={header} />;
  return (
    <Screen
      header={header}
      pinned={chat.status.is !== 'emergency' && <Scope />}
      footer={<Composer profileId={profileId} chat={chat} />}
      scrollRef={scroll}
    >
      <Conversation profileId={profileId} scroll={scroll} />
      <Inline wrap>
        {[t('assistant.prompts.track'), t('assistant.prompts.visit')].map((prompt) => (
          <Chip key={prompt} label={prompt} onPress={() => chat.send(prompt)} />
        ))}
      </Inline>
    </Screen>
  );
}

/** Always in view, since no list of words catches every emergency. */
function Scope(): ReactElement {
  const number = useSettings(({ emergencyNumber }) => emergencyNumber);
  return (
    <Inline>
      <Stack grow>
        <Text variant="caption">{t('assistant.scope')}</Text>
      </Stack>
      <Button
        compact
        meaning="secondary"
        icon="phone"
        label={t('common.callNumber', { number })}
        onPress={() => dial({ phone: number })}
      />
    </Inline>
  );
}

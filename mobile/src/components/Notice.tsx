import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
  /** Read out when it appears, as a failure should be. */
  announce?: boolean;
  /** Buttons, under the words. */
  children?: ReactNode;
}

export function Notice({ title, text, tone = 'attention', icon, announce, children }: NoticeProps): ReactElement {
  const { ink, ground } = tones[tone];
  useAnnouncement(announce ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <Inline
      gap="md"
      role={announce ? 'alert' : undefined}
      aria-live={announce ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon name={icon ?? (tone === 'info' ? 'info' : 'alert-circle')} size={22} color={ink} />
      <Stack grow gap="xs">
        {!!title && (
          <Text variant="title" color={ink}>
            {title}
          </Text>
        )}
        {!!text && <Text color={ink}>{text}</Text>}
        {!!children && <Inline wrap>{children}</Inline>}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.field },
});

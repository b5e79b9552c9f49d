import { formatMoment } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { memo, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Text } from '@/components/Text';
import { kindIcons } from '@/constants/kindIcons';
import { colors, radius, space } from '@/constants/theme';
import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';
import { useLazyModule } from '@/hooks/useLazyModule';
import type { ProfileProps } from '@/navigation/area';

import { SaveToQuestions } from './SaveToQuestions';

type Message = BinderRecord<'assistantMessage'>;

const PAGE_SIZE = 6;

/** The latest messages, oldest first. It opens on the last message sent, so that its reply reads from the top. */
export const Conversation = memo(function Conversation({
  profileId,
  scroll,
}: ProfileProps & { scroll: RefObject<ScrollView | null> }): ReactElement {
  const [count, setCount] = useState(PAGE_SIZE);
  const chat = useBinderQuery(
    ['assistantMessage'],
    ['chat', profileId, count],
    () => binder.list(profileId, 'assistantMessage', { limit: count + 1 }),
    { keepPrevious: true },
  );
  const markdown = useLazyModule('markdown', () => import('./Markdown'));
  const Markdown = markdown.data?.Markdown ?? Text;
  const records = markdown.isPending ? undefined : chat.data?.records;
  const messages = records?.slice(0, count).reverse() ?? [];
  const lastSent = records?.find(({ data }) => data.role === 'user');
  const [revealedId, setRevealedId] = useState<string>();

  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (revealedId === lastSent?.id) return;
    setRevealedId(lastSent?.id);
    scroll.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated: false });
  }

  function askedBefore(index: number): string | undefined {
    const previous = messages[index - 1]?.data;
    return previous?.role === 'user' ? previous.text : undefined;
  }

  return (
    <>
      <ReadState query={chat} unreadable={chat.data?.unreadable} />
      {records?.length === 0 && (
        <EmptyState
          icon={kindIcons.assistantMessage}
          title={t('assistant.emptyTitle')}
          hint={t('assistant.emptyHint')}
        />
      )}
      {!!records && records.length > count && (
        <Button meaning="link" label={t('assistant.earlier')} onPress={() => setCount(count + PAGE_SIZE)} />
      )}
      {messages.map((message, index) =>
        message.data.role === 'user' ? (
          <View key={message.id} style={styles.sent} onLayout={message === lastSent ? reveal : undefined}>
            <SentMessage message={message} />
          </View>
        ) : (
          <Card key={message.id}>
            <Markdown>{message.data.text}</Markdown>
            <SaveToQuestions reply={message} asked={askedBefore(index)} />
          </Card>
        ),
      )}
    </>
  );
});

function SentMessage({ message: { data } }: { message: Message }): ReactElement {
  return (
    <>
      <Text color="onAction" selectable style={styles.bubble}>
        {data.text}
      </Text>
      <Text variant="caption">{formatMoment(data.createdAt)}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  sent: { alignItems: 'flex-end', gap: space.xs },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.action,
  },
});

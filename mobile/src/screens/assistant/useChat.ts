import { isRefusal } from '@care-binder/core/api';
import { hasEmergencyWords } from '@care-binder/core/assistant';
import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { create, problemsOf } from '@care-binder/core/records';
import { readAssistantSummary } from '@care-binder/core/summaries';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { binder } from '@/db';
import { newId } from '@/hooks/writes';
import { refreshSubscription } from '@/stores/subscription';
import { api } from '@/sync';

const SLOW_AFTER_MS = 20_000;

export type ChatStatus = { is: 'idle' | 'waiting' | 'emergency' } | { is: 'stuck'; reason: string; retry?: () => void };

export interface Chat {
  draft: string;
  status: ChatStatus;
  type: (draft: string) => void;
  send: (message: string) => void;
}

/** A retry keeps the ids, so that a slow answer and its retry are stored once. */
interface Exchange {
  text: string;
  createdAt: string;
  messageId: string;
  replyId: string;
}

/** Asks, and stores the message with its reply. The answer is false when the server saw emergency words. */
async function ask(profileId: string, { text, createdAt, messageId, replyId }: Exchange): Promise<boolean> {
  const summary = await readAssistantSummary(binder, profileId, calendarDateOf(new Date()));
  const reply = await api.askAssistant({ message: text, summary });
  if (reply.emergency) return false;
  // Right after its message, so that no other device's chat can come between them.
  const repliedAt = new Date(Date.parse(createdAt) + 1).toISOString();
  await binder.write([
    create('assistantMessage', messageId, profileId, { role: 'user', text, createdAt }),
    create('assistantMessage', replyId, profileId, { role: 'assistant', text: reply.text, createdAt: repliedAt }),
  ]);
  return true;
}

/** The draft stays in its box until a reply to it has been stored. */
export function useChat(profileId: string): Chat {
  const [draft, setDraft] = useState('');
  const [status, setStatus] = useState<ChatStatus>({ is: 'idle' });
  const awaited = useRef<{ exchange: Exchange; isSlow: boolean }>(null);

  function showEmergency(): void {
    // A reply that is still on its way must not take the emergency text off the screen.
    awaited.current = null;
    Keyboard.dismiss();
    setStatus({ is: 'emergency' });
  }

  async function attempt(exchange: Exchange): Promise<void> {
    const call = { exchange, isSlow: false };
    awaited.current = call;
    setStatus({ is: 'waiting' });
    const retry = (): void => void (isBusy() || attempt(exchange));
    const slowTimer = setTimeout(() => {
      call.isSlow = true;
      if (awaited.current === call) setStatus({ is: 'stuck', reason: t('assistant.slow'), retry });
    }, SLOW_AFTER_MS);
    try {
      if (!(await ask(profileId, exchange))) return showEmergency();
      setDraft((typed) => (typed.trim() === exchange.text ? '' : typed));
      if (awaited.current?.exchange === exchange) settle({ is: 'idle' });
    } catch (error) {
      if (isRefusal(error, 'subscription_required')) await refreshSubscription();
      const reason = t('assistant.failed', { reason: (error as Error).message });
      if (awaited.current === call)
        settle({ is: 'stuck', reason, ...(!isRefusal(error, 'assistant_limit') && { retry }) });
    } finally {
      clearTimeout(slowTimer);
    }
  }

  function settle(outcome: ChatStatus): void {
    awaited.current = null;
    setStatus(outcome);
  }

  function isBusy(): boolean {
    return awaited.current?.isSlow === false;
  }

  function send(message: string): void {
    const text = message.trim();
    if (hasEmergencyWords(text)) return showEmergency();
    if (!text || isBusy()) return;
    const createdAt = new Date().toISOString();
    const problem = problemsOf('assistantMessage', { role: 'user', text, createdAt })?.text;
    if (problem) return settle({ is: 'stuck', reason: problem });
    const slow = awaited.current?.exchange;
    void attempt(slow?.text === text ? slow : { text, createdAt, messageId: newId(), replyId: newId() });
  }

  function type(typed: string): void {
    setDraft(typed);
    // "Try again" would send the old wording.
    if (status.is === 'stuck' || (status.is === 'emergency' && typed === '')) setStatus({ is: 'idle' });
  }

  return { draft, status, type, send };
}

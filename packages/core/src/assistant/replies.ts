import { v5 as derivedId } from 'uuid';

import { t } from '../i18n';
import { asksForAdvice } from './advice';

const LIST_ITEM = /^\s*(?:[-*+]|\d+[.)])\s+(.+)$/;
const MARKDOWN_SIGNS = /[!-/:-@[-`{-~]/g;

export function withProvidersLine(reply: string): string {
  return `${withoutProvidersLine(reply)}\n\n${t('assistant.providersLine')}`;
}

function withoutProvidersLine(reply: string): string {
  const [text, line] = [reply.trim(), t('assistant.providersLine')];
  return text.endsWith(line) ? text.slice(0, -line.length).trimEnd() : text;
}

/** Puts a name that a caregiver typed into a reply, to be shown as typed. */
export function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(MARKDOWN_SIGNS, '\\$&');
}

function plainText(markdown: string): string {
  return markdown
    .replace(/^#+ +/gm, '')
    .replace(/\\([!-/:-@[-`{-~])|\*\*|__/g, '$1')
    .trim();
}

/**
 * What saving a reply adds to Questions: the caregiver's own question if it was one for a provider, else each
 * question that the reply lists, else the reply as a whole.
 */
export function questionsFrom(reply: string, asked?: string): string[] {
  if (asked && asksForAdvice(asked)) return [asked];
  const body = withoutProvidersLine(reply);
  const listed = body
    .split('\n')
    .map((line) => plainText(LIST_ITEM.exec(line)?.[1] ?? ''))
    .filter((item) => item.endsWith('?'));
  return listed.length > 0 ? [...new Set(listed)] : [plainText(body)].filter(Boolean);
}

/** Derived from the reply, so that saving it twice or on two devices makes each question once. */
export function savedQuestionId(replyId: string, position: number): string {
  return derivedId(`question:${replyId}:${position}`, derivedId.URL);
}

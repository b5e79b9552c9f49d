import type { AssistantReply, AssistantRequest } from '@care-binder/core/api';
import { asksForAdvice, hasEmergencyWords, withProvidersLine } from '@care-binder/core/assistant';
import { t } from '@care-binder/core/i18n';

import type { Services } from '..';
import type { Config } from '../../config';
import { Refusal } from '../../errors';
import { entitlementOf } from '../entitlement';
import { cannedModel } from './cannedModel';
import { chatModel } from './chatModel';
import { withinDailyLimit } from './dailyCount';
import type { AssistantModel } from './model';

function modelOf({ ASSISTANT_URL: url, ASSISTANT_MODEL: model, ASSISTANT_KEY: key }: Config): AssistantModel {
  return url ? chatModel({ url, model, key }) : cannedModel;
}

async function replyTo({ config, log }: Services, { message, summary }: AssistantRequest): Promise<string> {
  // Ahead of either model, since a system prompt is only a request.
  if (asksForAdvice(message)) return t('assistant.replies.declined');
  try {
    return await modelOf(config).reply(message, summary);
  } catch (err) {
    log.warn({ err }, 'The assistant’s model gave no answer');
    throw new Refusal('assistant_unavailable');
  }
}

/** Emergency words come first: they are answered with no subscription, past the limit, and are never counted. */
export async function askAssistant(
  services: Services,
  userId: string,
  request: AssistantRequest,
): Promise<AssistantReply> {
  if (hasEmergencyWords(request.message))
    return { text: withProvidersLine(t('assistant.emergencyText')), emergency: true };
  if (!(await entitlementOf(services, userId)).active) throw new Refusal('subscription_required');
  const text = await withinDailyLimit(services, userId, () => replyTo(services, request));
  return { text: withProvidersLine(text), emergency: false };
}

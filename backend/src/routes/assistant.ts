import { assistantReply, assistantRequest } from '@care-binder/core/api';
import { LIMITS } from '@care-binder/core/records';

import { askAssistant } from '../services/assistant';
import type { Routes } from './routes';

export const assistantRoutes: Routes = async (app, { services }) => {
  app.post(
    '/assistant',
    {
      schema: { summary: 'Ask the assistant', body: assistantRequest, response: { 200: assistantReply } },
      bodyLimit: LIMITS.recordBytes,
    },
    ({ session, body }) => askAssistant(services, session.userId, body),
  );
};

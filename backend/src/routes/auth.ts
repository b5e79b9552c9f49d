import {
  confirmResetRequest,
  doneReply,
  resetRequest,
  sessionReply,
  signInRequest,
  signUpRequest,
} from '@care-binder/core/api';

import { sessionNamedBy } from '../plugins/auth';
import { signIn, signUp } from '../services/accounts';
import { confirmReset, requestReset } from '../services/passwordReset';
import { DONE, type Routes } from './routes';

export const authRoutes: Routes = async (app, { services }) => {
  app.post(
    '/auth/signup',
    { schema: { summary: 'Create an account', body: signUpRequest, response: { 200: sessionReply } } },
    ({ body, ip }) => signUp(services, body, ip),
  );

  app.post(
    '/auth/signin',
    { schema: { summary: 'Start a session', body: signInRequest, response: { 200: sessionReply } } },
    ({ body, ip }) => signIn(services, body, ip),
  );

  app.post(
    '/auth/reset',
    { schema: { summary: 'Mail a reset code', body: resetRequest, response: { 200: doneReply } } },
    async ({ body, ip }) => {
      await requestReset(services, body.email, ip);
      return DONE;
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      schema: { summary: 'Set a password with a reset code', body: confirmResetRequest, response: { 200: doneReply } },
    },
    async (request) => {
      await confirmReset(services, request.body, request.ip, await sessionNamedBy(request, services));
      return DONE;
    },
  );
};

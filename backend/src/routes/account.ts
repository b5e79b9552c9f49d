import { changePasswordRequest, deleteAccountRequest, doneReply } from '@care-binder/core/api';

import { changePassword, deleteAccount } from '../services/accounts';
import { endSession } from '../services/sessions';
import { DONE, type Routes } from './routes';

export const accountRoutes: Routes = async (app, { services }) => {
  const response = { 200: doneReply };

  app.post(
    '/auth/password',
    { schema: { summary: 'Change the password and end the other sessions', body: changePasswordRequest, response } },
    async ({ session, body }) => {
      await changePassword(services, session, body);
      return DONE;
    },
  );

  app.post('/auth/signout', { schema: { summary: 'End this session', response } }, async ({ session }) => {
    await endSession(services, session);
    return DONE;
  });

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account with every record and file', body: deleteAccountRequest, response } },
    async ({ session, body }) => {
      await deleteAccount(services, session, body.password);
      return DONE;
    },
  );
};

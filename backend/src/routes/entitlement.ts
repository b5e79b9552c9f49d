import { entitlementReply, entitlementRequest } from '@care-binder/core/api';

import { Refusal } from '../errors';
import { entitlementOf, setSubscription } from '../services/entitlement';
import type { Routes } from './routes';

export const entitlementRoutes: Routes = async (app, { services }) => {
  const response = { 200: entitlementReply };

  app.get('/entitlement', { schema: { summary: 'Read the subscription', response } }, ({ session }) =>
    entitlementOf(services, session.userId),
  );

  app.put(
    '/entitlement',
    { schema: { summary: 'Set the subscription, where BILLING is local', body: entitlementRequest, response } },
    async ({ session, body }) => {
      if (services.config.BILLING !== 'local') throw new Refusal('billing_by_operator');
      return setSubscription(services, session.userId, { active: body.active, source: 'local' });
    },
  );
};

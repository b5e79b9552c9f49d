import { healthReply } from '@care-binder/core/api';

import { VERSION } from '../release';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { services: { config, db } }) => {
  app.get('/health', { schema: { summary: 'Describe this server', response: { 200: healthReply } } }, async () => ({
    version: VERSION,
    // Read each time, so that a healthy answer proves the database too.
    serverId: (await db.prisma.server.findFirstOrThrow()).id,
    billing: config.BILLING,
    mail: Boolean(config.SMTP_URL),
  }));
};

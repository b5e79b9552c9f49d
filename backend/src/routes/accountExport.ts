import * as z from 'zod';

import { exportAccount } from '../services/accountExport';
import type { Routes } from './routes';

export const accountExportRoutes: Routes = async (app, { services }) => {
  app.get(
    '/account/export',
    {
      schema: {
        summary: 'Download every record and file as a ZIP',
        response: { 200: z.string().meta({ format: 'binary' }) },
      },
    },
    async ({ session }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="care-binder.zip"')
        .send(exportAccount(services, session.userId) as never),
  );
};

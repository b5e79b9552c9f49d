import { accountRoutes } from './account';
import { accountExportRoutes } from './accountExport';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { documentRoutes } from './documents';
import { entitlementRoutes } from './entitlement';
import { healthRoutes } from './health';
import type { Routes } from './routes';
import { syncRoutes } from './sync';

export const OPEN_ROUTES: Routes[] = [healthRoutes, authRoutes];

export const SIGNED_IN_ROUTES: Routes[] = [
  accountRoutes,
  accountExportRoutes,
  syncRoutes,
  documentRoutes,
  entitlementRoutes,
  assistantRoutes,
];

import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { lifecycleRoutes } from './features/authorizations/change/routes.ts';
import { historyRoutes } from './features/authorizations/history/routes.ts';
import { issuingRoutes } from './features/authorizations/issue/routes.ts';
import { photoRoutes } from './features/authorizations/photos/routes.ts';
import { representativeRoutes } from './features/authorizations/representative/routes.ts';
import { authorizationRoutes } from './features/authorizations/table/routes.ts';
import { adminRoutes } from './features/companies/admins/routes.ts';
import { domainRoutes } from './features/companies/domain/routes.ts';
import { invitationRoutes } from './features/companies/invitations/routes.ts';
import { companyRoutes } from './features/companies/profile/routes.ts';
import { exportRoutes } from './features/import-export/export/routes.ts';
import { importRoutes } from './features/import-export/import/routes.ts';
import { healthRoutes } from './features/operations/routes.ts';
import { reportRoutes } from './features/verification/reports/routes.ts';
import { verificationRoutes } from './features/verification/routes.ts';
import type { Route } from './http/route.ts';

// Express tries routes in order, so the busiest come first.
export const routes: Route[] = [
  ...verificationRoutes,
  ...representativeRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...companyRoutes,
  ...domainRoutes,
  ...adminRoutes,
  ...invitationRoutes,
  ...authorizationRoutes,
  ...issuingRoutes,
  ...lifecycleRoutes,
  ...photoRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...reportRoutes,
];

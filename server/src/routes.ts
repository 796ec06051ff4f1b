import { accountRoutes } from './features/account/routes.ts';
import { adminRoutes } from './features/admins/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { authorizationRoutes } from './features/authorizations/routes.ts';
import { companyRoutes } from './features/companies/routes.ts';
import { domainRoutes } from './features/domains/routes.ts';
import { exportRoutes } from './features/export/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { historyRoutes } from './features/history/routes.ts';
import { importRoutes } from './features/imports/routes.ts';
import { invitationRoutes } from './features/invitations/routes.ts';
import { issuingRoutes } from './features/issuing/routes.ts';
import { lifecycleRoutes } from './features/lifecycle/routes.ts';
import { profileRoutes } from './features/profile/routes.ts';
import { representativeRoutes } from './features/representative/routes.ts';
import { verificationRoutes } from './features/verification/routes.ts';
import type { Route } from './http/route.ts';

// Express tries routes in order, so the busiest come first.
export const routes: Route[] = [
  ...verificationRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...representativeRoutes,
  ...companyRoutes,
  ...domainRoutes,
  ...adminRoutes,
  ...invitationRoutes,
  ...authorizationRoutes,
  ...issuingRoutes,
  ...lifecycleRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...exportRoutes,
];

import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { refreshSession } from './api/client';
import { AppLayout } from './layout/AppLayout';
import { NotFoundPage } from './layout/NotFoundPage';
import { RouteError } from './layout/RouteError';
import { RequireCompany, RequireNoCompany, RequireNoUser, RequireUser } from './layout/RouteGuards';
import { SplashScreen } from './layout/SplashScreen';

/** Puts a route's component in a chunk of its own. */
function createLazyRoute<Name extends string>(
  importModule: () => Promise<Record<NoInfer<Name>, RouteObject['Component']>>,
  exportName: Name,
): RouteObject['lazy'] {
  return async () => ({ Component: (await importModule())[exportName] });
}

const authRoutes: RouteObject[] = [
  {
    path: 'sign-in',
    lazy: createLazyRoute(() => import('./features/auth/SignInPage'), 'SignInPage'),
  },
  {
    path: 'sign-in/code',
    lazy: createLazyRoute(() => import('./features/auth/CodeSignInPage'), 'CodeSignInPage'),
  },
  {
    path: 'sign-up',
    lazy: createLazyRoute(() => import('./features/auth/SignUpPage'), 'SignUpPage'),
  },
  {
    path: 'reset-password',
    lazy: createLazyRoute(() => import('./features/auth/ResetPasswordPage'), 'ResetPasswordPage'),
  },
];

const companyRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/authorizations" replace /> },
  {
    path: 'authorizations',
    lazy: createLazyRoute(
      () => import('./features/authorizations/AuthorizationsPage'),
      'AuthorizationsPage',
    ),
    children: [
      {
        path: ':id',
        lazy: createLazyRoute(
          () => import('./features/authorizations/detail/DetailPanel'),
          'DetailPanel',
        ),
      },
    ],
  },
  {
    path: 'authorizations/import',
    lazy: createLazyRoute(() => import('./features/imports/ImportPage'), 'ImportPage'),
  },
  {
    path: 'company',
    lazy: createLazyRoute(() => import('./features/company/CompanyPage'), 'CompanyPage'),
  },
  {
    path: 'company/leaflet',
    lazy: createLazyRoute(() => import('./features/company/customers/LeafletPage'), 'LeafletPage'),
  },
  {
    path: 'admins',
    lazy: createLazyRoute(() => import('./features/admins/AdminsPage'), 'AdminsPage'),
  },
];

const userRoutes: RouteObject[] = [
  { Component: RequireCompany, children: companyRoutes },
  {
    Component: RequireNoCompany,
    children: [
      {
        path: 'welcome',
        lazy: createLazyRoute(() => import('./features/welcome/WelcomePage'), 'WelcomePage'),
      },
      {
        path: 'welcome/company',
        lazy: createLazyRoute(
          () => import('./features/welcome/CreateCompanyPage'),
          'CreateCompanyPage',
        ),
      },
    ],
  },
  {
    path: 'account',
    lazy: createLazyRoute(() => import('./features/account/AccountPage'), 'AccountPage'),
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      loader: refreshSession,
      shouldRevalidate: () => false,
      HydrateFallback: SplashScreen,
      errorElement: (
        <SplashScreen>
          <RouteError />
        </SplashScreen>
      ),
      children: [
        { Component: RequireNoUser, children: authRoutes },
        {
          element: (
            <RequireUser>
              <AppLayout />
            </RequireUser>
          ),
          children: [{ ErrorBoundary: RouteError, children: userRoutes }],
        },
      ],
    },
  ],
  { basename: '/dashboard' },
);

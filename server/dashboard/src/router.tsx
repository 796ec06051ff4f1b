import { createBrowserRouter } from 'react-router';
import { refreshSession } from './api/client';
import { NotFoundPage } from './layout/NotFoundPage';
import { RouteError } from './layout/RouteError';
import { SplashScreen } from './layout/SplashScreen';

export const router = createBrowserRouter(
  [
    {
      loader: refreshSession,
      shouldRevalidate: () => false,
      HydrateFallback: SplashScreen,
      ErrorBoundary: RouteError,
      children: [{ path: '*', Component: NotFoundPage }],
    },
  ],
  { basename: '/dashboard' },
);

import { Fragment, type ReactNode } from 'react';
import { Navigate, Outlet, useLocation, useSearchParams } from 'react-router';
import { useOptionalCompany } from '../hooks/useCompany';
import { useUser } from '../hooks/useUser';

/** Excludes "//host" and "/\host", which browsers resolve to another origin. */
const INTERNAL_PATH_PATTERN = /^\/[a-z]/;

export function RequireUser({ children }: { children: ReactNode }): ReactNode {
  const user = useUser();
  const { pathname, search } = useLocation();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;

  // Signing out happens on /account, and the next sign-in should not start there.
  const shouldReturn = !['/', '/account'].includes(pathname);
  const parameters = new URLSearchParams(shouldReturn ? { next: pathname + search } : {});
  return <Navigate to={{ pathname: '/sign-in', search: parameters.toString() }} replace />;
}

export function RequireNoUser(): ReactNode {
  const user = useUser();
  const [parameters] = useSearchParams();
  if (!user) return <Outlet />;

  const nextPath = parameters.get('next') ?? '';
  return <Navigate to={INTERNAL_PATH_PATTERN.test(nextPath) ? nextPath : '/'} replace />;
}

export function RequireCompany(): ReactNode {
  const company = useOptionalCompany();
  if (!company) return <Navigate to="/welcome" replace />;
  // The key discards the forms and dialogs that were opened for another company.
  return <Outlet key={company.id} context={company} />;
}

export function RequireNoCompany(): ReactNode {
  const company = useOptionalCompany();
  return company ? <Navigate to="/authorizations" replace /> : <Outlet />;
}

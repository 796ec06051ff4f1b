import { useLocation, type LinkProps } from 'react-router';

interface AuthLinks {
  /** The address that the user typed on the previous page. */
  initialEmail: string;
  getLinkProps: (pathname: string, email?: string) => Pick<LinkProps, 'to' | 'state'>;
}

/** Carries the typed address and the `next` parameter between the sign-in pages. */
export function useAuthLinks(): AuthLinks {
  const { search, state } = useLocation();
  return {
    initialEmail: typeof state === 'string' ? state : '',
    getLinkProps: (pathname, email) => ({ to: { pathname, search }, state: email }),
  };
}

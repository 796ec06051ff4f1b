import { useLocation, type LinkProps, type Location } from 'react-router';

/** Stored in the history entry, which survives a reload. It never contains the password. */
export interface AuthHistoryState {
  email: string;
  isCodeSent?: boolean;
  hasPassword?: boolean;
}

interface AuthLinks {
  historyState: AuthHistoryState;
  getLinkProps: (pathname: string, email: string) => Pick<LinkProps, 'to' | 'state'>;
}

/** Carries the typed address and the `next` parameter between the sign-in pages. */
export function useAuthLinks(): AuthLinks {
  const { search, state }: Location<AuthHistoryState | null> = useLocation();
  return {
    historyState: { email: '', ...state },
    getLinkProps: (pathname, email) => ({ to: { pathname, search }, state: { email } }),
  };
}

import type { Session } from './types';

/** Held in memory only. The refresh token stays in an HttpOnly cookie. */
let session: Session | null = null;
const userListeners = new Set<() => void>();

export function getSession(): Session | null {
  return session;
}

export function setSession(nextSession: Session | null): void {
  const hasUserChanged = nextSession?.user.id !== session?.user.id;
  session = nextSession;
  if (hasUserChanged) userListeners.forEach((listener) => listener());
}

/** Calls `listener` on sign-in, on sign-out and when the session's user changes. */
export function subscribeToUser(listener: () => void): () => void {
  userListeners.add(listener);
  return () => userListeners.delete(listener);
}

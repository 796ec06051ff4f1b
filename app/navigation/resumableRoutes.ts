import type { InitialState, NavigationState } from '@react-navigation/native';

import type { CodeRoute, ResumeStore } from '@/lib/session/resumeStore';

import type { RootStackParamList } from './types';

// The system often ends the app while the user reads the code in their mail app.
const CODE_SCREENS: string[] = [
  'ConfirmEmail',
  'SignInCode',
  'ResetPassword',
  'ChangePassword',
] satisfies (keyof RootStackParamList)[];

// After this, the step counts as abandoned and the app opens on Verify.
const CODE_ROUTE_LIFETIME_MS = 60 * 60 * 1000;

function findCodeRoute(state: NavigationState | undefined): CodeRoute | null {
  const route = state?.routes[state.index];
  if (!route || !CODE_SCREENS.includes(route.name)) return null;

  // A password is never written to the phone, so the resumed screen asks for it again.
  const { email, password, isPasswordRequired } =
    route.params as RootStackParamList['ConfirmEmail'];
  return {
    name: route.name,
    params: { email, isPasswordRequired: isPasswordRequired || password !== undefined },
    openedAt: Date.now(),
  };
}

export function saveCodeRoute(resumeStore: ResumeStore, state: NavigationState | undefined): void {
  const codeRoute = findCodeRoute(state);
  if (codeRoute !== resumeStore.getState().codeRoute) resumeStore.setState({ codeRoute });
}

/** Reopens an interrupted screen. The navigator drops one that the session does not allow. */
export function getInitialState(resumeStore: ResumeStore): InitialState | undefined {
  const { codeRoute, recoveredPhoto } = resumeStore.getState();
  const accountTab = { name: 'Tabs', state: { routes: [{ name: 'Account' }] } };

  if (recoveredPhoto) return { routes: [accountTab, { name: 'EditProfile' }] };
  if (codeRoute && Date.now() - codeRoute.openedAt < CODE_ROUTE_LIFETIME_MS) {
    return { routes: [accountTab, { name: codeRoute.name, params: codeRoute.params }] };
  }
  return undefined;
}

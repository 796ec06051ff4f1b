import { CommonActions, type NavigationProp } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Replaces all open auth screens with `name`, so that Back leads to the tabs. */
export function restartAuthFlow(
  navigation: Pick<NavigationProp<RootStackParamList>, 'dispatch'>,
  name: 'SignIn' | 'SignUp',
  email: string,
): void {
  navigation.dispatch((state) => {
    const routes = [...state.routes.slice(0, 1), { name, params: { email } }];
    return CommonActions.reset({ ...state, routes, index: 1 });
  });
}

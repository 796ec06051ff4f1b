import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ApiServer } from '@/test/support/apiServer';
import { PASSWORD } from '@/test/support/factories';
import { fillField, openTab, pressButton, renderApp } from '@/test/support/renderApp';

export async function openSignIn(server: ApiServer) {
  const app = await renderApp(server);
  await openTab('Account');
  await pressButton('Sign in');
  return app;
}

export async function openSignUp(server: ApiServer) {
  const app = await renderApp(server);
  await openTab('Account');
  await pressButton('Create an account');
  return app;
}

export async function fillCredentials(email: string, password = PASSWORD) {
  await fillField('Work email', email);
  await fillField('Password', password);
}

/** The right code can unmount the field before `fillField` would blur it. */
export async function enterEmailedCode(server: ApiServer, email: string) {
  const field = await screen.findByLabelText('6-digit code');
  await fireEventAsync.changeText(field, server.state.codesByEmail.get(email));
}

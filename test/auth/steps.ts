import { screen } from '@testing-library/react-native';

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

export async function enterEmailedCode(server: ApiServer, email: string) {
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', server.state.codesByEmail.get(email) ?? '');
}

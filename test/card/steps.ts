import { screen } from '@testing-library/react-native';

import type { User } from '@/lib/api/types';
import type { ApiServer } from '@/test/support/apiServer';
import { openTab, renderApp } from '@/test/support/renderApp';

export async function openMyCard(server: ApiServer, user?: Partial<User>) {
  const app = await renderApp(server, { user: server.addUser(user) });
  await openTab('My Card');
  return app;
}

export function findQrCode() {
  return screen.findByRole('img', { name: 'QR code' });
}

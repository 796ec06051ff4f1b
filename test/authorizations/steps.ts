import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { ApiServer } from '@/test/support/apiServer';
import { openTab, pressButton, renderApp } from '@/test/support/renderApp';

export async function openAuthorizations(server: ApiServer) {
  const app = await renderApp(server, { user: server.addUser() });
  await openTab('Authorizations');
  return app;
}

export async function openDetail(server: ApiServer, role = 'Field Technician') {
  const app = await openAuthorizations(server);
  await pressButton(new RegExp(`^Northgate Energy, ${role}`));
  return app;
}

export function findRow(statusLabel: string) {
  return screen.findByRole('button', {
    name: `Northgate Energy, Field Technician, ${statusLabel}`,
  });
}

// A refresh control has no role or label.
export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

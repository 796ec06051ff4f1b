import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import type { User } from '@/lib/api/types';
import { recordInstallation } from '@/lib/session/installation';
import { createSessionStore } from '@/lib/session/sessionStore';

import type { ApiServer } from './apiServer';
import { createFakeDevice, type FakeDevice } from './fakeDevice';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

type RenderAppOptions = {
  /** Starts the app with this user's session in secure storage. */
  user?: User;
  device?: FakeDevice;
};

export async function renderApp(
  server: ApiServer,
  { user, device = createFakeDevice() }: RenderAppOptions = {},
) {
  if (user) {
    const refreshToken = server.state.createSession(user).refresh_token;
    createSessionStore(device.secureStorage).setState({ user, refreshToken });
    await recordInstallation();
  }
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App apiUrl={server.url} device={device} />
    </SafeAreaProvider>,
  );
  // Flushes the session restore and the camera permission check, which involve no I/O here.
  await act(async () => {});
  await screen.findAllByText(/./);
  return { device };
}

export async function restartApp(server: ApiServer, device: FakeDevice) {
  await screen.unmountAsync();
  await renderApp(server, { device });
}

/**
 * Waits until no query is fetching. Call it before a change to the server's data, because a refetch
 * on focus joins a request that is under way, whose response may predate the change.
 */
export async function waitForQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await waitFor(() => expect(client.isFetching()).toBe(0));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole(TAB_ROLE, { name }));
}

/** Replaces the field's text in one change, as paste and autofill do. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function confirmInSheet(title: string, name: string) {
  const sheet = within(await screen.findByLabelText(title));
  await userEvent.press(await sheet.findByRole('button', { name, disabled: false }));
}

export function findSelectedTab(name: string) {
  return screen.findByRole(TAB_ROLE, { name, selected: true });
}

export function getTabs() {
  return within(screen.getByTestId('tab-bar')).getAllByRole(TAB_ROLE);
}

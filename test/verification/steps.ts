import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import type { RepresentativeAuthorization } from '@/lib/api/types';
import type { ApiServer } from '@/test/support/apiServer';
import type { FakeDevice } from '@/test/support/fakeDevice';
import { renderApp } from '@/test/support/renderApp';

export const VERIFY_ROUTE = 'GET /verify/{publicId}';
export const COMPANY_ROUTE = 'GET /verify/{publicId}/company';

export async function renderAppAndScan(server: ApiServer, publicId: string, device?: FakeDevice) {
  const app = await renderApp(server, { device });
  await app.device.scanner.scan(`repauth:v1:${publicId}`);
  return app;
}

export function scanAuthorization(
  server: ApiServer,
  overrides?: Partial<RepresentativeAuthorization>,
) {
  return renderAppAndScan(server, server.addAuthorization(overrides).public_id);
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export function findConfirmedSummary() {
  return screen.findByText('Authorized by Northgate Energy');
}

export function getIdField() {
  return screen.getByLabelText('Enter ID');
}

export function getResultAnnouncements() {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return jest.mocked(announce).mock.calls.map(([message]) => message);
}

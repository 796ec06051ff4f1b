import { openApp, test } from '@/e2e/support';

import { captureScreen } from '../captureScreen';

test('render error', async ({ page }) => {
  // A stored name of the wrong type makes the Account tab throw while it renders.
  const state = { user: { id: 'id', display_name: { invalid: true }, photo_url: null } };
  await page.addInitScript(
    (session) => localStorage.setItem('sentby.session', session),
    JSON.stringify({ state, version: 0 }),
  );
  await openApp(page);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureScreen(page, 'render-error');
});

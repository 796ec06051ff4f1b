import { createApiClient } from '@/lib/api/client';
import { requestCode } from '@/services/authApi';
import { setUpApiServer } from '@/test/support/apiServer';
import { enableFakeTimers } from '@/test/support/timers';

const server = setUpApiServer();
const ROUTE = 'POST /auth/otp/request';

function sendRequest() {
  return requestCode(createApiClient(server.url), 'maya@northgate.example');
}

it("exposes the server's error code and field errors", async () => {
  server.injectError(ROUTE, 400, 'validation_failed', { fieldErrors: { email: 'invalid' } });

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'validation_failed',
    fieldErrors: { email: 'invalid' },
  });
});

it('exposes Retry-After', async () => {
  server.injectError(ROUTE, 429, 'rate_limited', { retryAfterSeconds: 42 });

  await expect(sendRequest()).rejects.toMatchObject({ retryAfterSeconds: 42 });
});

it.each([
  ['disconnect', 'network_error'],
  [{ status: 200, body: '<h1>Guest Wi-Fi</h1>' }, 'unexpected_response'],
  [{ status: 404, body: '<h1>Not Found</h1>' }, 'unexpected_response'],
  [{ status: 404, body: { error: 'No upstream' } }, 'unexpected_response'],
  [{ status: 429, body: '<h1>Too Many Requests</h1>' }, 'rate_limited'],
])('maps the fault %j to %s', async (fault, code) => {
  server.injectFault(ROUTE, fault);

  await expect(sendRequest()).rejects.toMatchObject({ code });
});

it('times out after 8 seconds', async () => {
  enableFakeTimers();
  server.deferResponses(ROUTE);
  const request = sendRequest();

  jest.advanceTimersByTime(8000);

  await expect(request).rejects.toMatchObject({
    code: 'timeout',
    message: 'No response within 8000 ms',
  });
});

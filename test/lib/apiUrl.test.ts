import { parseApiUrl } from '@/lib/api/apiUrl';

it.each([undefined, '', 'api.sentby.example', 'http://api.sentby.example'])(
  'rejects %j in a release build',
  (value) => {
    expect(parseApiUrl(value, false)).toBeNull();
  },
);

it('accepts http in a development build', () => {
  expect(parseApiUrl('http://localhost:3000', true)).toBe('http://localhost:3000');
});

it('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.sentby.example/ ', false)).toBe('https://api.sentby.example');
});

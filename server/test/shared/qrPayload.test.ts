import { expect, it } from 'vitest';
import { parseQrPayload } from '../../shared/qrPayload.ts';

it.each(['repauth:v1:AU-7K4M-Q9TX', 'AU-7K4M-Q9TX', ' AU-7K4M-Q9TX\n'])('reads %j', (payload) => {
  expect(parseQrPayload(payload)).toBe('AU-7K4M-Q9TX');
});

it.each([
  '',
  '7K4MQ9TX',
  'au-7k4m-q9tx',
  'AU-7K4M-Q0TX',
  'repauth:v2:AU-7K4M-Q9TX',
  'https://sentby.example/check?id=AU-7K4M-Q9TX',
])('rejects %j', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});

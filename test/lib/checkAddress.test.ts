import { getCheckAddress } from '@/lib/checkAddress';

it.each([
  ['https://sentby.example', 'sentby.example/check'],
  ['https://sentby.example/', 'sentby.example/check'],
  ['http://localhost:3000', 'localhost:3000/check'],
])('derives the address of the verification page from %s', (apiUrl, expectedAddress) => {
  expect(getCheckAddress(apiUrl)).toBe(expectedAddress);
});

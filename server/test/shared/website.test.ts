import { expect, it } from 'vitest';
import { getWebsiteDomain } from '../../shared/website.ts';

it.each([
  [' WWW.Northgate.example/about ', 'northgate.example'],
  ['http://northgate.example:8080', 'northgate.example'],
  ['bücher.example', 'xn--bcher-kva.example'],
  ['javascript:alert(1)', null],
  ['', null],
  [null, null],
])('reads the domain of "%s" as %s', (website, expected) => {
  expect(getWebsiteDomain(website)).toBe(expected);
});

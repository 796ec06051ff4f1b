import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generatePublicId, parsePublicId } from '../../src/lib/publicId.ts';
import { SEED } from '../support/seed.ts';

const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const PUBLIC_ID_PATTERN = /^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$/;

fc.configureGlobal({ seed: SEED, numRuns: 1000 });

function createCharactersArbitrary(minLength, maxLength = minLength) {
  return fc.string({ unit: fc.constantFrom(...ALPHABET), minLength, maxLength });
}

const idCharacters = fc.oneof(
  createCharactersArbitrary(8),
  createCharactersArbitrary(6).map((characters) => `AU${characters}`),
);
const prefixes = fc.constantFrom('', 'AU', 'repauth:v1:AU');
const keystrokes = fc.infiniteStream(
  fc.record({
    isLowerCase: fc.boolean(),
    separator: fc.constantFrom('', ' ', '\u00A0', '\n', '-', '--', '‑', '–', '—', '−'),
  }),
);

describe('parsePublicId', () => {
  it.each([
    ['au 7k4m q9tx', 'AU-7K4M-Q9TX'],
    ['7K4MQ9TX', 'AU-7K4M-Q9TX'],
    ['AU–7K4M—Q9TX', 'AU-7K4M-Q9TX'],
    ['ＡＵ－７Ｋ４Ｍ－Ｑ９ＴＸ', 'AU-7K4M-Q9TX'],
    ['repauth:v1:AU-7K4M-Q9TX', 'AU-7K4M-Q9TX'],
    ['AU4M-Q9TX', 'AU-AU4M-Q9TX'],
  ])('reads %s as %s', (text, expectedId) => {
    expect(parsePublicId(text)).toBe(expectedId);
  });

  it.each(['', 'XX-7K4M-Q9TX', 'repauth:v2:AU-7K4M-Q9TX', 'https://example.test/AU-7K4M-Q9TX'])(
    'rejects "%s"',
    (text) => {
      expect(parsePublicId(text)).toBeNull();
    },
  );

  it.each(['au-7k4m-q9', ' AU 7K4MQ9', 'AU–7K4M–Q9', 'repauth:v1:AU-7K4M-Q9'])(
    'rejects "%s", where a separator marks AU as the prefix',
    (text) => {
      expect(parsePublicId(text)).toBeNull();
    },
  );

  it('reads an ID with any prefix, case and separators', () => {
    fc.assert(
      fc.property(prefixes, idCharacters, keystrokes, (prefix, characters, keystrokeStream) => {
        fc.pre(prefix !== '' || !characters.startsWith('AU'));
        const text = `${prefix}${characters}`.replace(/./g, (character) => {
          const { isLowerCase, separator } = keystrokeStream.next().value;
          return separator + (isLowerCase ? character.toLowerCase() : character);
        });

        expect(parsePublicId(text)).toBe(`AU-${characters.slice(0, 4)}-${characters.slice(4)}`);
      }),
    );
  });

  it('rejects 0, O, 1 or I at any index', () => {
    const excludedCharacters = fc.constantFrom(...'0O1Ioi');
    fc.assert(
      fc.property(idCharacters, fc.nat(7), excludedCharacters, (characters, index, excluded) => {
        expect(parsePublicId(`AU-${[...characters].with(index, excluded).join('')}`)).toBeNull();
      }),
    );
  });

  it('rejects an ID with missing or extra characters', () => {
    const wrongLengths = fc.oneof(
      createCharactersArbitrary(1, 7),
      createCharactersArbitrary(9, 12),
    );
    fc.assert(
      fc.property(wrongLengths, (characters) => {
        expect(parsePublicId(`AU-${characters}`)).toBeNull();
      }),
    );
  });

  it('returns null or a well-formed ID for any text', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\w -]{8,12}$/));
    fc.assert(
      fc.property(texts, (text) => {
        expect(parsePublicId(text)).toBeOneOf([null, expect.stringMatching(PUBLIC_ID_PATTERN)]);
      }),
    );
  });
});

describe('generatePublicId', () => {
  it('returns the form AU-XXXX-XXXX', () => {
    expect(generatePublicId()).toMatch(PUBLIC_ID_PATTERN);
  });

  it('returns no ID whose body starts with AU', () => {
    const publicIds = Array.from({ length: 20_000 }, generatePublicId);

    expect(publicIds.filter((publicId) => publicId.startsWith('AU-AU'))).toEqual([]);
  });

  it('uses every character except 0, O, 1 and I', () => {
    const publicIds = Array.from({ length: 1000 }, generatePublicId);

    expect(new Set(publicIds.join('').replaceAll('-', ''))).toEqual(new Set(ALPHABET));
  });
});

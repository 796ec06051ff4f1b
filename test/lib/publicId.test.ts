import {
  createQrPayload,
  formatTypedId,
  parseQrPayload,
  parseTypedId,
} from '@/lib/verification/publicId';

describe('parseTypedId', () => {
  it.each([
    'AU-7K4M-Q9TX',
    'au 7k4m q9tx',
    '7K4MQ9TX',
    'AU–7K4M—Q9TX',
    'AU−7K4M---Q9TX',
    ' \u200eAU\u00a07K4M\u200bQ9TX\n',
    'ＡＵ－７Ｋ４Ｍ－Ｑ９ＴＸ',
    'repauth:v1:AU-7K4M-Q9TX',
  ])('accepts %j', (text) => {
    expect(parseTypedId(text)).toEqual({ publicId: 'AU-7K4M-Q9TX' });
  });

  it.each(['AU4MQ9TX', 'AU4M-Q9TX', 'AU-AU4M-Q9TX'])(
    'keeps the AU that starts the body of %s',
    (text) => {
      expect(parseTypedId(text)).toEqual({ publicId: 'AU-AU4M-Q9TX' });
    },
  );

  it.each([
    [' - ', 'empty'],
    ['AU-7K4M-Q9T', 'too_short'],
    ['au-7k4m-q9', 'too_short'],
    [' AU 7K4MQ9', 'too_short'],
    ['repauth:v1:AU-7K4M-Q9', 'too_short'],
    ['AU-7K4M-Q9TXX', 'too_long'],
    ['AU-7K4M-O9TX', 'excluded_character'],
    ['AU-7K4M-Q9T?', 'invalid_character'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseTypedId(text)).toEqual({ error });
  });
});

describe('formatTypedId', () => {
  it.each([
    ['starts a group', 'AU7', 'AU-7'],
    ['adds no trailing dash', 'AU-7K4m', 'AU-7K4M'],
    ['keeps a typed separator', 'AU-7K4M ', 'AU-7K4M-'],
    ['adds no prefix', '7K4Mq', '7K4M-Q'],
    ['keeps a pasted body that starts with AU whole', 'au4mq9tx', 'AU4M-Q9TX'],
    ['extracts the ID from a pasted payload', 'repauth:v1:AU-7K4M-Q9TX', 'AU-7K4M-Q9TX'],
    ['keeps extra characters', 'AU-7K4M-Q9TXz', 'AU-7K4M-Q9TXZ'],
  ])('%s', (_description, text, expected) => {
    expect(formatTypedId(text)).toBe(expected);
  });
});

describe('parseQrPayload', () => {
  it.each([createQrPayload('AU-7K4M-Q9TX'), 'AU-7K4M-Q9TX'])('accepts %s', (payload) => {
    expect(parseQrPayload(payload)).toBe('AU-7K4M-Q9TX');
  });

  it.each([
    '',
    '7K4MQ9TX',
    'repauth:v2:AU-7K4M-Q9TX',
    'repauth:v1:AU-7K4M-Q9T0',
    'https://sentby.example/check?id=AU-7K4M-Q9TX',
  ])('rejects %j', (payload) => {
    expect(parseQrPayload(payload)).toBeNull();
  });
});

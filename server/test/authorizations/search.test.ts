import { describe, expect, it } from 'vitest';
import { createAuthorization, requestAs } from '../support/index.ts';

/** Returns the matches in a company that has `authorization` and an unrelated one. */
async function searchIds({ company }, search, query = {}) {
  await createAuthorization({ company, repName: 'Tom Wu', repEmail: 'tom@other.test' });
  const response = await requestAs(company.admin)
    .get('/company/authorizations')
    .query({ search, ...query })
    .expect(200);
  return response.body.items.map(({ id }) => id);
}

describe('search', () => {
  it.each([
    ['Maya Okafor', 'kafo'],
    ['Maya Okafor', '  MAYA  '],
    ['Maya Okafor', 'okafor maya'],
    ['Zoë O’Neil', "zoe o'neil"],
    ['Zoë Adler', 'Zoe\u0308'],
    ['Дарья Орлова', 'ОРЛОВ'],
    ['Κωνσταντίνος Λάμπρου', 'ΚΩΝΣ'],
    ['İpek Yılmaz', 'ipek'],
    ['İpek Yılmaz', 'YILMAZ'],
    ['李明', '李'],
    ['Łukasz Nowak', 'lukasz'],
    ['Lukasz Nowak', 'Łukasz'],
    ['Søren Ødegård', 'soren odegard'],
    ['Đặng Văn Đức', 'dang van duc'],
    ['Jürgen Weiß', 'weiss'],
    ['Zoë O’Neil', 'oneil'],
    ['John Smith', 'Smith, John'],
    ['John Smith', '"Smith,John";'],
  ])('finds the name %s by "%s"', async (repName, search) => {
    const authorization = await createAuthorization({ repName });

    expect(await searchIds(authorization, search)).toEqual([authorization.id]);
  });

  it('does not match a name in another script by its sound', async () => {
    expect(await searchIds(await createAuthorization({ repName: 'Oliver Li' }), '李')).toEqual([]);
  });

  it.each(['meter reader', 'okafor meter'])('finds a role by "%s"', async (search) => {
    const authorization = await createAuthorization({ role: 'Meter Reader' });

    expect(await searchIds(authorization, search)).toEqual([authorization.id]);
  });

  it("does not match the email's domain for a plain word", async () => {
    const authorization = await createAuthorization({ repEmail: 'maya@harrison-energy.example' });

    expect(await searchIds(authorization, 'Harris')).toEqual([]);
  });

  it.each(["o'neil@cedar", 'o’neil@cedar', 'oneil'])(
    'finds an address with an apostrophe by "%s"',
    async (search) => {
      const authorization = await createAuthorization({ repEmail: "o'neil@cedar.example" });

      expect(await searchIds(authorization, search)).toEqual([authorization.id]);
    },
  );

  it.each([
    'M.Okafor+Work@Cedar.example',
    '@cedar',
    'cedar.example',
    'work',
    'mailto:m.okafor+work@cedar.example',
    'Maya Okafor <m.okafor+work@cedar.example>',
    '"Okafor, Mimi (Depot)" <M.Okafor+work@cedar.example>;',
  ])('finds an address by "%s"', async (search) => {
    const authorization = await createAuthorization({ repEmail: 'm.okafor+work@cedar.example' });

    expect(await searchIds(authorization, search)).toEqual([authorization.id]);
  });

  it('omits an address that shares only the start of a long term', async () => {
    const authorization = await createAuthorization({ repEmail: 'm.okafor+work@cedar.example' });

    expect(await searchIds(authorization, 'm.okafor+work@harbor.example')).toEqual([]);
  });

  it.each([
    ['AU-7K4M-Q9T2', 'AU-7K4M-Q9T2'],
    ['AU-7K4M-Q9T3', 'au 7k4m q9t3'],
    ['AU-7K4M-Q9T4', '7k4mq9t4'],
    ['AU-7K4M-Q9T5', 'M-Q9T5'],
  ])('finds the ID %s by "%s"', async (publicId, search) => {
    const authorization = await createAuthorization({ publicId });

    expect(await searchIds(authorization, search)).toEqual([authorization.id]);
  });

  it.each(['%', '_', '\\', "'"])('treats %s as an ordinary character', async (character) => {
    const authorization = await createAuthorization({ repName: `Maya ${character} Okafor` });

    expect(await searchIds(authorization, character)).toEqual([authorization.id]);
  });

  it('returns every row for a blank search', async () => {
    expect(await searchIds(await createAuthorization(), '  ')).toHaveLength(2);
  });

  it('combines with the status filter', async () => {
    const authorization = await createAuthorization({ repName: 'Maya Okafor', status: 'active' });

    expect(await searchIds(authorization, 'okafor', { status: 'pending' })).toEqual([]);
  });
});

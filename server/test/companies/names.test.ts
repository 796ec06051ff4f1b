import { describe, expect, it } from 'vitest';
import { getCompanyNameKey } from '../../src/lib/companyName.ts';
import {
  createCompany,
  createUser,
  createVerifiedCompany,
  environment,
  expectError,
  expectFieldErrors,
} from '../support/index.ts';
import { deliverMailTo, publishAndVerifyDomain, saveCompany } from './steps.ts';

describe('getCompanyNameKey', () => {
  it.each([
    ['case', 'NORTHGATE energy', 'Northgate Energy'],
    ['case in Cyrillic', 'ООО РОМАШКА Group', 'ооо Ромашка group'],
    ['case in Greek', 'ΕΝΕΡΓΕΙΑΣ', 'Ενέργειας'],
    ['case with ß', 'STRASSE', 'Straße'],
    ['accents', 'Nórthgäte Énergy', 'Northgate Energy'],
    ['stroked letters', 'Ørsted Łódź', 'Orsted Lodz'],
    ['width', 'Ｎｏｒｔｈｇａｔｅ', 'Northgate'],
    ['spaces', 'North gate  Energy', 'NorthgateEnergy'],
    ['punctuation', '“North-gate” Energy!™', 'Northgate Energy'],
    ['invisible characters', 'North\u200Bgate\u3164 Energy', 'Northgate Energy'],
    ['Cyrillic look-alikes', 'N\u043Erthg\u0430t\u0435', 'Northgate'],
    ['Cyrillic capitals', 'NOR\u0422\u041DGATE \u0406T', 'Northgate IT'],
    ['a whole word of look-alikes', '\u0410\u0441\u0435 Gas', 'Ace Gas'],
    ['Greek look-alikes', '\u039Dorthgate Ser\u03BDices', 'Northgate Services'],
    ['a legal form', 'Northgate Energy, Ltd.', 'Northgate Energy Inc'],
    ['a dotted legal form', 'Northgate L.L.C.', 'Northgate'],
    ['a legal form with a slash', 'Nordport A/S', 'Nordport'],
    ['a legal form after a dot', 'Northgate Co.Ltd', 'Northgate'],
    ['a legal form after a blank letter', 'Northgate\u3164Ltd', 'Northgate'],
    ['several legal forms', 'Nordtor GmbH & Co. KG', 'Nordtor'],
  ])('ignores %s', (_description, firstName, secondName) => {
    expect(getCompanyNameKey(firstName)).toBe(getCompanyNameKey(secondName));
  });

  it.each([
    ['Northgate Energy', 'Northgate Water'],
    ['City Mail', 'City Mall'],
    ['Modern Homes', 'Modem Homes'],
    ['Studio 1', 'Studio 2'],
    ['Ltd', 'Inc'],
    ['Limited Editions', 'Editions'],
    ['東京電力', '関西電力'],
    ['ガス', 'カス'],
    ['Ромашка', 'Рубашка'],
    ['शक्ति', 'शक्ती'],
    ['شركة النور', 'شركة الأمل'],
    ['한국전력', '한국가스'],
  ])('keeps %s and %s distinct', (firstName, secondName) => {
    expect(getCompanyNameKey(firstName)).not.toBe(getCompanyNameKey(secondName));
  });
});

describe("a confirmed company's name", () => {
  it("is refused for a new company, with the operator's address", async () => {
    const { name } = await createVerifiedCompany();

    const response = await saveCompany(await createUser(), { name: `${name.toUpperCase()} Ltd` });

    expectError(response, 409, 'duplicate_company_name');
    expect(response.body.details).toEqual({ support_email: environment.SUPPORT_EMAIL });
  });

  it('is refused as the new name of another company', async () => {
    const { name } = await createVerifiedCompany();
    const { admin } = await createCompany();

    expectError(await saveCompany(admin, { name }), 409, 'duplicate_company_name');
  });

  it.each(['Ltd', ' L td'])('is refused with its legal form spaced as "%s"', async (ending) => {
    const { admin, name, website } = await createVerifiedCompany();
    await saveCompany(admin, { name: `${name} Ltd`, website }).expect(200);

    const response = await saveCompany(await createUser(), { name: name + ending });

    expectError(response, 409, 'duplicate_company_name');
  });

  it('may start a longer name', async () => {
    const { name } = await createVerifiedCompany();

    expect((await saveCompany(await createUser(), { name: `${name} Advice` })).status).toBe(200);
  });

  it('can be respelled by the company itself', async () => {
    const { admin, name, website } = await createVerifiedCompany();

    expect((await saveCompany(admin, { name: `${name} Ltd`, website })).status).toBe(200);
  });
});

describe("an unconfirmed company's name", () => {
  it('is available to others', async () => {
    const { name } = await createCompany();

    expect((await saveCompany(await createUser(), { name })).status).toBe(200);
  });

  it('needs a letter or digit', async () => {
    expectFieldErrors(await saveCompany(await createUser(), { name: '⚡ – ⚡' }), {
      name: 'invalid',
    });
  });
});

describe('a company that already matches a confirmed name', () => {
  async function createMatchingCompanies() {
    const genuine = await createVerifiedCompany();
    return [genuine, await createCompany({ name: genuine.name, domain: 'other.example' })];
  }

  it('can edit its other fields', async () => {
    const [, { admin, name }] = await createMatchingCompanies();

    expect((await saveCompany(admin, { name, description: 'Gas' })).status).toBe(200);
  });

  it('can confirm its domain, which emails the operator both companies', async () => {
    const [genuine, match] = await createMatchingCompanies();

    await publishAndVerifyDomain(match.admin);

    const [mail] = await deliverMailTo(environment.SUPPORT_EMAIL);
    expect(mail.text.match(/[\da-f-]{36}/g)).toEqual([genuine.id, match.id]);
  });
});

it('does not email the operator when a company with a unique name confirms its domain', async () => {
  const { admin } = await createVerifiedCompany({ domainVerifiedAt: null });

  await publishAndVerifyDomain(admin);

  expect(await deliverMailTo(environment.SUPPORT_EMAIL)).toEqual([]);
});

import { describe, expect, it } from 'vitest';
import { readDates, readTimes } from './dateColumns.ts';

const MARCH_4 = '2035-03-04T23:59:59.999Z';
const MARCH_25 = '2035-03-25T23:59:59.999Z';
const APRIL_3 = '2035-04-03T23:59:59.999Z';

describe('a date', () => {
  it.each([
    '2035-03-25',
    '2035/3/25',
    '20350325',
    '25.03.2035',
    '25. 3. 2035',
    '25–03–2035',
    '3/25/35',
    '25-MAR-35',
    '25 march 2035',
    'Mar. 25, 2035',
    'March 25th, 2035',
    'Sunday, March 25, 2035',
    '2035-03-25 00:00:00',
    '3/25/2035 12:00 AM',
  ])('lasts to the end of the day when written %s', async (text) => {
    expect(await readTimes([text])).toEqual([MARCH_25]);
  });

  it.each([
    ['2035-03-25', 'America/New_York', '2035-03-26T03:59:59.999Z'],
    ['2035-03-25', 'Europe/Berlin', '2035-03-25T21:59:59.999Z'],
    ['1 Sept 2035', 'Asia/Kolkata', '2035-09-01T18:29:59.999Z'],
    ['25/03/2035 17:30', 'Europe/Berlin', '2035-03-25T15:30:00.000Z'],
    ['Mar 25, 2035, 5:30 pm', 'Europe/Berlin', '2035-03-25T15:30:00.000Z'],
    ['2035-03-25T00:00:00Z', 'Europe/Berlin', '2035-03-25T00:00:00.000Z'],
    ['2035-03-25 17:30:00 UTC', 'Europe/Berlin', '2035-03-25T17:30:00.000Z'],
    ['2035-03-25T17:30:15.25-04:00', 'Europe/Berlin', '2035-03-25T21:30:15.250Z'],
    ['2035-03-25 24:00', 'UTC', MARCH_25],
  ])('written %s in %s is %s', async (text, timeZone, expected) => {
    expect(await readTimes([text], { timeZone })).toEqual([expected]);
  });

  it.each([
    '2035-02-30',
    '13/13/2035',
    'March 2035',
    '25 March',
    '2035',
    '49393',
    'soon',
    '2035-03-25 25:00',
    '2035-03-25 17:30 EST',
  ])('is unreadable when written %s', async (text) => {
    expect(await readTimes([text])).toEqual(['unreadable']);
  });

  it.each([
    '',
    '–',
    'N/A',
    'Never',
    'No end date',
    '12/31/9999',
    '00.00.0000',
    '31-DEC-4712',
    '1900-01-01 00:00:00',
  ])('means no end date when written %j', async (text) => {
    expect(await readTimes([text])).toEqual([null]);
  });
});

describe('the order of day and month', () => {
  it.each([
    ['25/03/2035', APRIL_3],
    ['03/25/2035', MARCH_4],
  ])('is determined for earlier rows by %s', async (text, expected) => {
    expect(await readTimes(['03/04/2035', text])).toEqual([expected, MARCH_25]);
  });

  it.each([
    ['no date has a day above 12', ['03/04/2035', '05/06/2035']],
    ['only other spellings have a day above 12', ['2035-03-25', '25 Mar 2035', '03/04/2035']],
    ['two dates contradict each other', ['25/03/2035', '03/25/2035', '03/04/2035']],
  ])('is ambiguous when %s', async (_description, texts) => {
    await expect(readTimes(texts)).rejects.toMatchObject({
      code: 'ambiguous_date_order',
      details: { value: '03/04/2035' },
    });
  });

  it('is not needed when day and month are equal', async () => {
    expect(await readTimes(['04/04/2035'])).toEqual(['2035-04-04T23:59:59.999Z']);
  });

  it('makes a date in the other order unreadable', async () => {
    const times = await readTimes(['25/03/2035', '03/25/2035'], { dateOrder: 'day_first' });

    expect(times).toEqual([MARCH_25, 'unreadable']);
  });
});

describe('the evidence for the order', () => {
  it.each([
    ['two rows agree', true, ['03/04/2035', '25/03/2035', '25/03/2035']],
    ['one row decides only for itself', true, ['25/03/2035']],
    ['one row decides for another', false, ['03/04/2035', '25/03/2035']],
    ['every date also fits year first', false, ['31/06/30', '31/12/31']],
    ['one date does not fit year first', true, ['31/12/31', '31/12/35']],
  ])('when %s has is_conclusive=%s', async (_description, expected, texts) => {
    const { evidence } = await readDates(texts);

    expect(evidence.is_conclusive).toBe(expected);
  });

  it.each(['2035-04-03', '3 Apr 2035', '04/04/2035', '03/04/2020', '12/31/9999'])(
    'is null when the only date is %s',
    async (text) => {
      expect((await readDates([text])).evidence).toBeNull();
    },
  );
});

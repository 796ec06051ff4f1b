// Where a header has several names from one list, the earlier name wins.
const COLUMN_NAMES = {
  fullName: 'full name, employee name, staff name, representative name, rep name',
  // Beside "Surname" or "First name", a column called "Name" holds the other half.
  firstName: 'first name, first names, given name, given names, forename, forenames, first, name',
  lastName: 'last name, surname, family name, last, name',
  otherName: 'display name, legal name, contact name, representative, staff member, employee',
  email: `work email, work email address, business email, company email, representative email,
    rep email, employee email, email, email address, primary email, mail`,
  role: 'role, job title, job role, position, position title, designation, job, function, title',
  expiry: `expires, expires at, expires on, expiry, expiry date, expiration, expiration date,
    expire date, date of expiry, valid until, valid to, valid through, valid thru, valid till,
    end date, contract end, contract end date, ends, end, until`,
};

/** The indexes of the columns that make up each field; empty when the file has none. */
export type ColumnIndexes = Record<'name' | 'email' | 'role' | 'expiry', number[]>;

const REQUIRED_FIELDS = ['name', 'email', 'role'] as const;

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/\((optional|required)\)|[^\p{L}\p{N}]/gu, '');
}

export function findColumns(header: string[]): ColumnIndexes {
  const headerNames = header.map(normalizeColumnName);

  function findColumn(names: string): number[] {
    const indexes = names.split(',').map((name) => headerNames.indexOf(normalizeColumnName(name)));
    return indexes.filter((index) => index >= 0).slice(0, 1);
  }

  const nameParts = [...findColumn(COLUMN_NAMES.firstName), ...findColumn(COLUMN_NAMES.lastName)];
  const nameCandidates = [
    findColumn(COLUMN_NAMES.fullName),
    nameParts.length === 2 ? [...new Set(nameParts)] : [],
    findColumn(COLUMN_NAMES.otherName),
  ];
  return {
    name: nameCandidates.find((indexes) => indexes.length > 0) ?? [],
    email: findColumn(COLUMN_NAMES.email),
    role: findColumn(COLUMN_NAMES.role),
    expiry: findColumn(COLUMN_NAMES.expiry),
  };
}

export function listMissingFields(columns: ColumnIndexes): string[] {
  return REQUIRED_FIELDS.filter((field) => columns[field].length === 0);
}

const MAX_HEADING_LENGTH = 200;
const BRACKETED_TEXT_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
// Another person's data, an earlier value, or an address that is not the work email.
const UNRELATED_HEADING_PATTERN =
  /manager|supervisor|reports.?to|approver|previous|former|emergency|recovery|alternat|personal\b|home|privat/i;
// Vendors add their own words to these headings, as in ACTUAL_TERMINATION_DATE.
const VARIANT_PATTERNS = {
  positiontitle: /jobtitle$/,
  employmentstatus: /^emp.*status/,
  lastday: /(termination|dismissal|resignation|separation|departure|leaving).*(date|dt)$/,
};

function normalizeHeading(heading: string): string {
  // "Employee #" must stay distinct from "Employee".
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

function parseHeadings(list: string): string[] {
  return list.split(',').map(normalizeHeading);
}

/** Each list is in order of preference. */
export const HEADINGS = {
  fullName: parseHeadings(`full name, employee name, employee full name, staff name, worker name,
    representative name, rep name, display name`),
  firstName: parseHeadings(`first name, first names, given name, given names, forename, forenames,
    legal first name, employee first name, name first, first, preferred first name, preferred name,
    known as, vorname, prénom, voornaam`),
  lastName: parseHeadings(`last name, surname, family name, legal last name, employee last name,
    name last, last, preferred last name, nachname, familienname, achternaam, apellido, apellidos,
    cognome`),
  /** The whole name, or the other part when the file has a first or last name. */
  genericName: parseHeadings('name, nom, naam, nombre, nome'),
  otherName: parseHeadings(`legal name, full legal name, contact name, payroll name,
    representative, staff member, team member, employee, worker, preferred name`),
  email: parseHeadings(`work email, work email address, email work, business email, company email,
    representative email, rep email, employee email, email, email address, primary email,
    primary smtp address, email 1 value, mail, user principal name`),
  role: parseHeadings(`job title, job title description, job position, job role, position title,
    business title, employee title, organization title, role, position, designation, occupation,
    job profile, job name, job, function, title`),
  expiry: parseHeadings(`expires, expires at, expires on, expiry, expiry date, expiration,
    expiration date, expire date, date of expiry, account expiration date, valid until, valid to,
    valid through, valid thru, valid till, end date, contract end, contract end date, ends, end,
    until, gültig bis`),
  leavingDate: parseHeadings(`termination date, date of termination, terminated on, date terminated,
    term date, leaving date, date of leaving, leaver date, leave date, date left, left on, exit date,
    separation date, employment end date, last working day, last day worked, last day of work,
    last day, employee leave date time, austrittsdatum, austritt, date de sortie, fecha de baja`),
  status: parseHeadings(`status, employment status, employee status, worker status, staff status,
    position status, assignment status, account status, user status, hr status, statut`),
  /** Columns in which "yes" means that the person is current. */
  enabled: parseHeadings(`enabled, account enabled, is enabled, active, is active, active status,
    currently active, employed, currently employed, aktiv, actif, activo`),
  /** Columns in which "yes" means that the person has left. */
  disabled: parseHeadings(`disabled, account disabled, is disabled, inactive, is inactive,
    deactivated, terminated, is terminated, suspended, archived, blocked, block credential,
    sign in blocked, leaver, is leaver, left, has left`),
};

export function isUnrelatedHeading(heading: string): boolean {
  return UNRELATED_HEADING_PATTERN.test(heading);
}

/** Returns the keys to look up in HEADINGS: with and without a note such as "[Required]". */
export function getHeadingKeys(heading: string): string[] {
  if (!heading || heading.length > MAX_HEADING_LENGTH || isUnrelatedHeading(heading)) return [];
  const shortKey = normalizeHeading(heading.replace(BRACKETED_TEXT_PATTERN, ''));
  const variantKeys = Object.entries(VARIANT_PATTERNS)
    .filter(([, pattern]) => pattern.test(shortKey))
    .map(([key]) => key);
  return [normalizeHeading(heading), shortKey, ...variantKeys];
}

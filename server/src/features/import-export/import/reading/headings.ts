const MAX_HEADING_LENGTH = 200;
// Text in brackets, and the prefix in a directory's "user.firstName".
const QUALIFIER_PATTERN = /\([^()]*\)|\[[^[\]]*\]|^(user|profile|employee)\./gi;
// Another person's data, an earlier value, or an address that is not the work email.
const UNRELATED_HEADING_PATTERN =
  /manager|supervisor|reports.?to|approver|previous|former(?!.?employee)|emergency|recovery|alternat|personal\b|home|privat/i;
// Vendors add their own words to these headings, as in ACTUAL_TERMINATION_DATE.
const VARIANT_PATTERNS = {
  positiontitle: /jobtitle$/,
  employmentstatus: /^(emp|empl|employee|employment|current|lifecycle)status/,
  enabled:
    /^(is|user|account|login|signin|employee|currently|still)*(enabled|active|employed)(flag|yn|status|employee)?$/,
  disabled:
    /^(is|has|user|account|login|signin|employee)*(disabled|inactive|deactivated|terminated|resigned|suspended|archived|blocked|deleted|leaver|left)(flag|yn|company)?$/,
  terminatedon: /^(terminated|deactivated|disabled|archived|deleted|left)(at|on)$/,
  lastworkingday:
    /^last(work|working|employment)(day|date)$|^last(day|date)(of|at)?(work|employ|service)/,
  employmentenddate:
    /^(work|employment|service)end(s|ed|date)?$|^endof(employment|service)(date)?$/,
  dateofleaving: /^dateof(termination|dismissal|separation|departure|exit)$/,
  lastday:
    /(terminat|dismissal|resignation|separation|departure|leaving|offboard|deactivat).*(date|dt)(all)?$/,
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
    legal first name, legal name first name, employee first name, name first, first, vorname,
    prénom, voornaam`),
  preferredName: parseHeadings('preferred first name, preferred name, known as'),
  lastName: parseHeadings(`last name, surname, family name, legal last name, legal name last name,
    employee last name, name last, last, preferred last name, nachname, familienname, achternaam,
    apellido, apellidos, cognome`),
  /** The whole name, or the other part when the file has a first or last name. */
  genericName: parseHeadings('name, nom, naam, nombre, nome'),
  otherName: parseHeadings(`legal name, full legal name, contact name, payroll name,
    representative, staff member, team member, employee, worker, preferred name`),
  email: parseHeadings(`work email, work email address, email work, business email, company email,
    representative email, rep email, employee email, email, email address, primary email,
    email primary work, primary smtp address, email 1 value, mail, user principal name`),
  role: parseHeadings(`job title, job title description, job position, job role, position title,
    business title, employee title, organization title, role, position, designation, occupation,
    job profile, job name, job, function, title`),
  expiry: parseHeadings(`expires, expires at, expires on, expiry, expiry date, expiration,
    expiration date, expire date, date of expiry, account expiration date, valid until, valid to,
    valid through, valid thru, valid till, end date, contract end, contract end date, contract ends,
    end of contract, contract expiry, contract expiry date, ends, end, until, gültig bis`),
  /** The last working day comes first, because a contract can run on after it. */
  leavingDate: parseHeadings(`last working day, termination date, terminated on, date terminated,
    term date, leaving date, date of leaving, leaver date, leave date, date left, left on, exit date,
    separation date, employment end date, last day, employee leave date time, austrittsdatum,
    austritt, date de sortie, fecha de baja`),
  status: parseHeadings(`status, employment status, employee status, worker status, staff status,
    position status, assignment status, account status, user status, hr status, statut`),
  /** Columns in which "yes" means that the person is current. */
  enabled: parseHeadings('enabled, current employee, aktiv, actif, activo'),
  /** Columns in which "yes" means that the person has left. */
  disabled: parseHeadings('disabled, block credential, block sign in, former employee'),
};

export function isUnrelatedHeading(heading: string): boolean {
  return UNRELATED_HEADING_PATTERN.test(heading);
}

/** Returns the keys to look up in HEADINGS: with and without a note such as "[Required]". */
export function getHeadingKeys(heading: string): string[] {
  if (!heading || heading.length > MAX_HEADING_LENGTH || isUnrelatedHeading(heading)) return [];
  const shortKey = normalizeHeading(heading.replace(QUALIFIER_PATTERN, ''));
  const variantKeys = Object.entries(VARIANT_PATTERNS)
    .filter(([, pattern]) => pattern.test(shortKey))
    .map(([key]) => key);
  return [normalizeHeading(heading), shortKey, ...variantKeys];
}

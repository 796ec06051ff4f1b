// Recognizes the kinds of value that tell columns apart, and that are never a name or a role.
const EMAIL_PATTERN = /^[^\s@,;|]+@[^\s@,;|]+$/;
const HONORIFIC_PATTERN =
  /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|dame|herr|frau|m|mme|mlle|sr|sra|srta|dhr|mevr)\.?$/i;
// A number, or a staff number such as E10023.
const NUMBER_PATTERN = /^(\d[\d .,/-]*|\p{L}{1,4}[-_]?\d{3,})$/u;
// #N/A and #REF! in any language, LibreOffice's Err:502, and a database's NULL.
const ERROR_VALUE_PATTERN = /(^| )(#[¡¿]?\p{Lu}[\p{Lu}/]|Err:\d|NULL\b)/u;
const PLACEHOLDER_PATTERN = /^(n\/a|null|none|undefined|unknown|tb[acd]|true|false)$/i;

export function isEmail(value: string): boolean {
  return EMAIL_PATTERN.test(value);
}

export function isHonorificOrNumber(value: string): boolean {
  return HONORIFIC_PATTERN.test(value) || NUMBER_PATTERN.test(value);
}

export function canBeNameOrRole(value: string): boolean {
  const isPlaceholder = ERROR_VALUE_PATTERN.test(value) || PLACEHOLDER_PATTERN.test(value);
  return /\p{L}/u.test(value) && !isPlaceholder && !isHonorificOrNumber(value);
}

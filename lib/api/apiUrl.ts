/** Returns null for an unusable value. Only a development build may use unencrypted HTTP. */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string | null {
  const url = (value ?? '').trim().replace(/\/+$/, '');
  const pattern = isDevelopment ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  return pattern.test(url) ? url : null;
}

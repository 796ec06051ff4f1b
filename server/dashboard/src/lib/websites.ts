/** The domain that verifiers would see for `website`, which may be unsaved or incomplete. */
export function getDomain(website: string | null): string | null {
  const text = website?.trim() ?? '';
  const url = /^https?:\/\//i.test(text) ? text : `https://${text}`;
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : null;
}

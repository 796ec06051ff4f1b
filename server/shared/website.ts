/** Parses a website as people type it, with or without a scheme. */
export function parseWebsite(website: string): URL | null {
  const text = website.trim();
  const url = /^[a-z]+:\/\//i.test(text) ? text : `https://${text}`;
  return URL.canParse(url) ? new URL(url) : null;
}

/** Returns the domain that verifiers see for `website`: lower case, punycode, without `www.`. */
export function getWebsiteDomain(website: string | null): string | null {
  return parseWebsite(website ?? '')?.hostname.replace(/^www\./, '') ?? null;
}

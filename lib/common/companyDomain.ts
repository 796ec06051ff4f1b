/** `unavailable` means that the request for the confirmation failed. */
export type DomainStatus = 'confirmed' | 'unconfirmed' | 'checking' | 'unavailable';

/** Returns the host of `website` without `www.`. The server stores hosts in punycode. */
export function getWebsiteDomain(website: string): string {
  return new URL(website).hostname.replace(/^www\./, '');
}

/** Returns `confirmed` only when `verifiedDomain` is the domain of `website`. */
export function getDomainStatus(
  website: string | null,
  verifiedDomain: string | null,
): DomainStatus {
  return website && getWebsiteDomain(website) === verifiedDomain ? 'confirmed' : 'unconfirmed';
}

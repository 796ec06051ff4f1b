/** `unavailable` means that the request for the confirmation failed. */
export type DomainStatus = 'confirmed' | 'unconfirmed' | 'checking' | 'unavailable';

/** Returns the host of `website` without `www.`. The server stores hosts in punycode. */
export function getWebsiteDomain(website: string): string {
  return new URL(website).hostname.replace(/^www\./, '');
}

/** A confirmation counts only for the website that is displayed beside it. */
export function getDomainStatus(
  website: string | null,
  verifiedDomain: string | null,
): DomainStatus {
  return website && getWebsiteDomain(website) === verifiedDomain ? 'confirmed' : 'unconfirmed';
}

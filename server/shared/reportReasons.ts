export const REPORT_RECIPIENTS = {
  identity_mismatch: 'company',
  misconduct: 'company',
  inactive_authorization: 'company',
  fake_company: 'operator',
  impersonation: 'operator',
  offensive_content: 'operator',
} as const;

export type ReportReason = keyof typeof REPORT_RECIPIENTS;

/** Returns the verifier's words. `claimedCompany` is the one that an impersonator named. */
export function describeReportReason(
  reason: ReportReason,
  claimedCompany: string = 'another company',
): string {
  const descriptions = {
    identity_mismatch: 'They don’t match the photo or name',
    misconduct: 'They behaved badly',
    inactive_authorization: 'They tried to use this card',
    fake_company: 'The company looks fake',
    impersonation: `They said they were from ${claimedCompany}`,
    offensive_content: 'The photo or text is offensive',
  };
  return descriptions[reason];
}

import type { ReportReason, VerifyResult } from '@/lib/api/types';

export type ReportOption = {
  reason: ReportReason;
  label: string;
  recipient: 'company' | 'operator';
};

const REPORT_OPTIONS: ReportOption[] = [
  { reason: 'inactive_authorization', label: 'They tried to use this card', recipient: 'company' },
  {
    reason: 'identity_mismatch',
    label: "They don't match the photo or name",
    recipient: 'company',
  },
  { reason: 'misconduct', label: 'They behaved badly', recipient: 'company' },
  { reason: 'fake_company', label: 'The company looks fake', recipient: 'operator' },
  { reason: 'offensive_content', label: 'The photo or text is offensive', recipient: 'operator' },
];

export function getReportOptions(result: VerifyResult): ReportOption[] {
  return result.effective_status === 'active'
    ? REPORT_OPTIONS.filter(({ reason }) => reason !== 'inactive_authorization')
    : REPORT_OPTIONS;
}

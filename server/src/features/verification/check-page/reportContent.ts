import {
  describeReportReason,
  REPORT_RECIPIENTS,
  type ReportReason,
} from '../../../../shared/reportReasons.ts';
import type { Verification } from '../verify.ts';
import type { Explanation } from './failureContent.ts';

/** The reasons that go to one recipient. */
interface ChoiceGroup {
  legend: string;
  reasons: { value: ReportReason; label: string }[];
}

const COMMON_REASONS: ReportReason[] = [
  'identity_mismatch',
  'misconduct',
  'fake_company',
  'offensive_content',
];

export const REPORT_SENT: Explanation = {
  icon: 'paper-plane-outline',
  title: 'Report sent',
  message:
    "Thank you. You won't get a reply. If you feel unsafe, keep the door closed and call the police.",
};

/** By the outcome names of public/scripts/reportDialog.ts. */
export const REPORT_FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    message: 'Connect to Wi-Fi or mobile data, then send the report again.',
  },
  limit: {
    icon: 'hourglass-outline',
    title: 'Too many reports from your network',
    message:
      "This one wasn't sent. Try again in an hour, or call the company on a number you already have.",
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The report may not have arrived',
    message: 'Send it again in a moment, or call the company on a number you already have.',
  },
  refused: {
    icon: 'alert-circle-outline',
    title: "The report wasn't sent",
    message: 'Check their ID again, and report the visit from the new result.',
  },
} satisfies Record<string, Explanation>;

function groupByRecipient(reasons: ReportReason[], companyName: string): ChoiceGroup[] {
  const recipientNames = { company: companyName, operator: 'Sentby, not the company' };
  return Object.entries(recipientNames)
    .map(([recipient, name]) => ({
      legend: `Goes to ${name}`,
      reasons: reasons
        .filter((reason) => REPORT_RECIPIENTS[reason] === recipient)
        .map((reason) => ({ value: reason, label: describeReportReason(reason, companyName) })),
    }))
    .filter((group) => group.reasons.length > 0);
}

export function getResultChoices(verification: Verification): ChoiceGroup[] {
  const { effective_status, company_name, verified_domain } = verification;
  return groupByRecipient(
    effective_status === 'active' ? COMMON_REASONS : ['inactive_authorization', ...COMMON_REASONS],
    // The name of an unconfirmed company does not show who receives the report.
    verified_domain ? company_name : `whoever registered “${company_name}”`,
  );
}

export function getImpersonationChoices(companyName: string): ChoiceGroup[] {
  return groupByRecipient(['impersonation'], companyName);
}

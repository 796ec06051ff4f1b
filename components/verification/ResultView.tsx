import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { statusAppearances } from '@/constants/statuses';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { VerificationOutcome } from '@/hooks/verification/useVerification';
import { formatCheckTime } from '@/lib/common/formatDate';
import { playStatusHaptic } from '@/lib/common/statusHaptics';

import { AdviceNotice } from './AdviceNotice';
import { CompanyCard } from './CompanyCard';
import { CompanyProof } from './CompanyProof';
import { RepresentativeCard } from './RepresentativeCard';
import { ResultActions } from './ResultActions';
import { COMPANY_ADVICE, getStatusHeadline } from './resultContent';
import { ResultLayout, SummaryText } from './ResultLayout';
import { StatusEmblem } from './StatusEmblem';

type ResultViewProps = VerificationOutcome & {
  onRetry: () => void;
  onRetryCompany: () => void;
  onReport: () => void;
  onVerifyAnother: () => void;
};

export function ResultView({
  result,
  domainStatus,
  onRetry,
  onRetryCompany,
  onReport,
  onVerifyAnother,
}: ResultViewProps): ReactElement {
  const status = result.effective_status;
  const { label, tone } = statusAppearances[status];
  const { gradient, icon, summary } = getStatusHeadline(result, domainStatus);
  const companyAdvice = status === 'active' ? COMPANY_ADVICE[domainStatus] : undefined;

  // One message, because a second announcement would interrupt the status.
  const identity = `${result.rep_name}, ${result.role}`;
  useAnnouncement(
    `${label}. ${summary}. ${identity}. ${companyAdvice?.message ?? ''}`.trim(),
    'high',
  );
  useEffect(() => {
    void playStatusHaptic(status);
  }, [status]);

  return (
    <>
      <ResultLayout
        gradient={gradient}
        emblem={<StatusEmblem icon={icon} tone={tone} />}
        title={label}
        summary={
          status === 'active' ? (
            <CompanyProof
              summary={summary}
              website={result.company_website}
              domainStatus={domainStatus}
            />
          ) : (
            <SummaryText gradient={gradient}>{summary}</SummaryText>
          )
        }
        onClose={onVerifyAnother}
      >
        {companyAdvice && <AdviceNotice advice={companyAdvice} onRetry={onRetryCompany} />}
        <RepresentativeCard result={result} onCheckAgain={onRetry} />
        <CompanyCard result={result} domainStatus={domainStatus} />
        <AppText size="small" color="textSecondary" align="center" style={styles.checkTime}>
          Checked {formatCheckTime(result.checked_at)}
        </AppText>
      </ResultLayout>
      <ScreenFooter>
        <ResultActions variant="primary" onVerifyAnother={onVerifyAnother} onReport={onReport} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  checkTime: { marginTop: 'auto' },
});

import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { statusAppearances } from '@/constants/statuses';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { VerifyResult } from '@/lib/api/types';
import type { DomainStatus } from '@/lib/common/companyDomain';
import { formatCheckTime } from '@/lib/common/formatDate';
import { playStatusHaptic } from '@/lib/common/statusHaptics';

import { CompanyCard } from './CompanyCard';
import { CompanyWarning, getCompanyWarning } from './CompanyWarning';
import { RepresentativeCard } from './RepresentativeCard';
import { ResultActions } from './ResultActions';
import { getStatusHeadline } from './resultContent';
import { ResultLayout } from './ResultLayout';
import { StatusEmblem } from './StatusEmblem';

type ResultViewProps = {
  result: VerifyResult;
  domainStatus: DomainStatus;
  onRetry: () => void;
  onVerifyAnother: () => void;
};

export function ResultView({
  result,
  domainStatus,
  onRetry,
  onVerifyAnother,
}: ResultViewProps): ReactElement {
  const status = result.effective_status;
  const { label, tone } = statusAppearances[status];
  const { gradient, icon, summary } = getStatusHeadline(result);
  const warning = status === 'active' ? getCompanyWarning(domainStatus) : '';

  // One message, because a second announcement would interrupt the status.
  useAnnouncement(
    `${label}. ${summary}. ${result.rep_name}, ${result.role}. ${warning}`.trim(),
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
        summary={summary}
        onClose={onVerifyAnother}
      >
        <RepresentativeCard result={result} />
        <CompanyCard result={result} domainStatus={domainStatus} />
        <AppText size="small" color="textSecondary" align="center" style={styles.checkTime}>
          Checked {formatCheckTime(result.checked_at)}
        </AppText>
      </ResultLayout>
      <ScreenFooter>
        {/* In the footer, no long name or description can push the warning out of view. */}
        {status === 'active' && <CompanyWarning domainStatus={domainStatus} />}
        <ResultActions status={status} onRetry={onRetry} onVerifyAnother={onVerifyAnother} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  checkTime: { marginTop: 'auto' },
});

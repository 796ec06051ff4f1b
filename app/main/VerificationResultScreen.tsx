import { useLayoutEffect, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/common/Screen';
import { CheckingView } from '@/components/verification/CheckingView';
import { FailureView } from '@/components/verification/FailureView';
import { ReportSheet } from '@/components/verification/ReportSheet';
import { ResultView } from '@/components/verification/ResultView';
import { useVerification, type VerificationOutcome } from '@/hooks/verification/useVerification';

export function VerificationResultScreen({
  navigation,
  route,
}: RootScreenProps<'VerificationResult'>): ReactElement {
  const { publicId } = route.params;
  const { verification, startAttempt, retryCompany } = useVerification(publicId);
  // Separate from `verification`, so that the sheet stays open when the result is replaced.
  const [reportedOutcome, setReportedOutcome] = useState<VerificationOutcome | null>(null);
  const isHeaderAmber =
    verification.state === 'completed' && verification.result.effective_status === 'pending';

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: isHeaderAmber ? 'dark' : 'light' });
  }, [navigation, isHeaderAmber]);

  function returnToVerify(draftId: string): void {
    const draft = { key: route.key, publicId: draftId };
    navigation.popTo('Tabs', { screen: 'Verify', params: { draft } });
  }

  const failureProps = {
    publicId,
    onRetry: startAttempt,
    onEditId: () => returnToVerify(publicId),
    onVerifyAnother: () => returnToVerify(''),
    onClose: navigation.goBack,
  };

  return (
    <Screen>
      {verification.state === 'checking' && (
        <CheckingView publicId={publicId} onClose={navigation.goBack} />
      )}
      {verification.state === 'failed' && (
        <FailureView failure={verification.failure} {...failureProps} />
      )}
      {verification.state === 'out_of_date' && (
        <FailureView
          failure="out_of_date"
          onReport={() => setReportedOutcome(verification)}
          {...failureProps}
        />
      )}
      {verification.state === 'completed' && (
        <ResultView
          result={verification.result}
          domainStatus={verification.domainStatus}
          onRetry={startAttempt}
          onRetryCompany={retryCompany}
          onReport={() => setReportedOutcome(verification)}
          onVerifyAnother={() => returnToVerify('')}
        />
      )}
      {reportedOutcome && (
        <ReportSheet {...reportedOutcome} onClose={() => setReportedOutcome(null)} />
      )}
    </Screen>
  );
}

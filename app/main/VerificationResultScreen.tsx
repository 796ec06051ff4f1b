import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/common/Screen';
import { CheckingView } from '@/components/verification/CheckingView';
import { FailureView } from '@/components/verification/FailureView';
import { ResultView } from '@/components/verification/ResultView';
import { useVerification } from '@/hooks/verification/useVerification';

export function VerificationResultScreen({
  navigation,
  route,
}: RootScreenProps<'VerificationResult'>): ReactElement {
  const { publicId } = route.params;
  const { verification, startAttempt } = useVerification(publicId);

  function returnToVerify(draftId: string): void {
    const draft = { key: route.key, publicId: draftId };
    navigation.popTo('Tabs', { screen: 'Verify', params: { draft } });
  }

  return (
    <Screen>
      {verification.state === 'checking' && (
        <CheckingView publicId={publicId} onClose={navigation.goBack} />
      )}
      {verification.state === 'failed' && (
        <FailureView
          failure={verification.failure}
          publicId={publicId}
          onRetry={startAttempt}
          onEditId={() => returnToVerify(publicId)}
          onVerifyAnother={() => returnToVerify('')}
          onClose={navigation.goBack}
        />
      )}
      {verification.state === 'completed' && (
        <ResultView
          result={verification.result}
          domainStatus={verification.domainStatus}
          onRetry={startAttempt}
          onVerifyAnother={() => returnToVerify('')}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/common/Screen';
import { CheckingView } from '@/components/verification/CheckingView';
import { VerificationAttempt } from '@/components/verification/VerificationAttempt';
import { useIsForeground } from '@/hooks/common/useIsForeground';
import { useVerificationAttempt } from '@/hooks/verification/useVerificationAttempt';

export function VerificationResultScreen({
  navigation,
  route,
}: RootScreenProps<'VerificationResult'>): ReactElement {
  const { publicId } = route.params;
  const isForeground = useIsForeground();
  const { attemptNumber, startNextAttempt } = useVerificationAttempt();

  function returnToVerify(draftId: string): void {
    const draft = { key: route.key, publicId: draftId };
    navigation.popTo('Tabs', { screen: 'Verify', params: { draft } });
  }

  return (
    <Screen>
      {isForeground ? (
        <VerificationAttempt
          key={`${publicId}:${attemptNumber}`}
          publicId={publicId}
          onRetry={startNextAttempt}
          onClose={navigation.goBack}
          onEditId={() => returnToVerify(publicId)}
          onVerifyAnother={() => returnToVerify('')}
        />
      ) : (
        <CheckingView publicId={publicId} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}

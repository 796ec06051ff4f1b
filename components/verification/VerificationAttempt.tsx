import type { ReactElement } from 'react';

import { useVerification } from '@/hooks/verification/useVerification';

import { CheckingView } from './CheckingView';
import { FailureView, type FailureViewProps } from './FailureView';
import { ResultView } from './ResultView';

export function VerificationAttempt(props: Omit<FailureViewProps, 'failure'>): ReactElement {
  const verification = useVerification(props.publicId);

  switch (verification.state) {
    case 'checking':
      return <CheckingView publicId={props.publicId} onClose={props.onClose} />;
    case 'failed':
      return <FailureView failure={verification.failure} {...props} />;
    case 'completed':
      return (
        <ResultView
          result={verification.result}
          domainStatus={verification.domainStatus}
          onRetry={props.onRetry}
          onVerifyAnother={props.onVerifyAnother}
        />
      );
  }
}

import type { ReactNode } from 'react';
import { requestCode, signInWithCode } from './authService';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useCodeFlow } from './useCodeFlow';

export function CodeSignInPage(): ReactNode {
  const flow = useCodeFlow(requestCode);
  if (flow.isCodeSent)
    return <CodeStep flow={flow} submitLabel="Sign in" onSubmit={signInWithCode} />;
  return (
    <EmailStep
      flow={flow}
      title="Sign in with a code"
      description="We’ll email you one. No password needed."
      submitLabel="Send code"
    />
  );
}

import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';

import { FatalErrorScreen } from './FatalErrorScreen';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorScreen
        title="Something went wrong"
        message="Sentby couldn’t show that screen. If you were checking someone, check them again."
      >
        <Button
          label="Back to Verify"
          variant="white"
          onPress={() => this.setState({ hasError: false })}
        />
      </FatalErrorScreen>
    );
  }
}

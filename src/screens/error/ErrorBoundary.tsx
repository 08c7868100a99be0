import { Component, type PropsWithChildren } from 'react';

import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
  error: unknown;
}

const INITIAL_STATE: ErrorBoundaryState = { hasError: false, error: undefined };

/** Replaces children that threw with an error screen. A retry mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = INITIAL_STATE;

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasError: true, error };
  }

  override render() {
    const { hasError, error } = this.state;
    if (hasError) {
      return <UnexpectedErrorScreen error={error} onRetry={() => this.setState(INITIAL_STATE)} />;
    }
    return this.props.children;
  }
}

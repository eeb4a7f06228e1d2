import { Component, type ReactNode } from 'react';

import { CrashView } from './CrashView';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

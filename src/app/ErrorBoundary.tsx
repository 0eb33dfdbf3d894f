import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from 'src/screens/failure/FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The store lives above this boundary, so unsaved changes survive a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="The app ran into a problem"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

import { Component } from 'react';
import type { ReactNode } from 'react';

import { StartupFailureScreen } from './StartupFailureScreen';

interface RenderErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Retrying mounts the children again, which returns to the Dashboard. */
export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <StartupFailureScreen
        cause="renderFailed"
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}

import { Component, type ReactNode } from 'react';
import { ErrorState } from '../molecules/ErrorState';
import { FillingScrollView } from '../templates/FillingScrollView';
import { ScreenFrame } from '../templates/ScreenFrame';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <FillingScrollView>
          <ErrorState
            title="Something went wrong"
            onRetry={() => this.setState({ hasError: false })}
          />
        </FillingScrollView>
      </ScreenFrame>
    );
  }
}

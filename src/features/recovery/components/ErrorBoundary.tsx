import {Component, type ReactNode} from 'react';
import type {CrashReporter} from '@core/crashReporter/CrashReporter';
import {RecoveryScreen} from '../screens/RecoveryScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error and shows `RecoveryScreen` instead of `children`. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.recordError(error);
  }

  render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onReload={() => this.setState({hasError: false})} />
      );
    }
    return this.props.children;
  }
}

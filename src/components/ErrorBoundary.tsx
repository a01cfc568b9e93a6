import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './screen/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that threw while rendering with a screen that remounts them. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen
        footer={
          <Button
            label="Try again"
            onPress={() => this.setState({ hasError: false })}
          />
        }
      >
        <EmptyState
          title="Something went wrong"
          message="Everything you saved is still on this phone. If you are in danger, call emergency services."
        />
      </Screen>
    );
  }
}

import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import { Component, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a tree that threw with a screen that mounts the tree again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen
        hasHeader={false}
        footer={<Button label="Start again" onPress={() => this.setState({ hasFailed: false })} />}
      >
        <EmptyState
          glyph={CloudMoon}
          title="Something went wrong"
          description="It wasn’t anything you did, and your circle is safe."
        />
      </Screen>
    );
  }
}

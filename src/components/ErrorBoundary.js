import { Component } from 'react';

import { EmptyState } from './EmptyState';
import { StatusBarBackdrop } from './Header';
import { Screen } from './Screen';

/** Restart remounts `children`. The services and their queue live outside React and keep running. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <Screen>
        <StatusBarBackdrop />
        <EmptyState
          icon="construct-outline"
          tone="error"
          title="Something went wrong"
          message="Your saved work is safe on this phone and will still be sent."
          action={{ title: 'Restart', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}

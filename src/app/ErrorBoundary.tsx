import { Component, type PropsWithChildren } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          message="The app could not show that screen. What you saved is still on this phone."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}

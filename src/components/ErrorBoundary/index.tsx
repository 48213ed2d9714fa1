import {Component, type ReactNode} from 'react';

import {translateMessage} from '@/i18n';

import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={null}>
        <EmptyState
          illustration="pocket"
          title={translateMessage('common.crash.title')}
          message={translateMessage('common.crash.message')}
          action={{
            label: translateMessage('common.retry'),
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </Screen>
    );
  }
}

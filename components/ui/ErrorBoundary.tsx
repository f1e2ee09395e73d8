import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/style/theme';
import { messageOf } from '@/utils/errors';
import { StateView } from './StateView';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** A screen that fails to draw must not take the app, and a running recording, down with it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { message: string | null }> {
  override state = { message: null };

  static getDerivedStateFromError(error: unknown) {
    return { message: messageOf(error) };
  }

  override render() {
    if (this.state.message === null) return this.props.children;
    return (
      <FailureView
        title="This screen could not be shown"
        message={this.state.message}
        onRetry={() => this.setState({ message: null })}
      />
    );
  }
}

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureView({ title, message, onRetry }: FailureViewProps) {
  return (
    <View style={styles.failure}>
      <StateView
        icon="error-outline"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', backgroundColor: colors.white },
});

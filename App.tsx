import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaywallHost } from '@/components/account/PaywallHost';
import { ImportHost } from '@/components/library/ImportHost';
import { OtherTabNotice } from '@/components/sync/OtherTabNotice';
import { FailureView } from '@/components/ui/ErrorBoundary';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { Icon, type IconName } from '@/components/ui/Icon';
import { AppNavigator } from '@/screens/AppNavigator';
import { launchApp } from '@/services/LaunchService';
import { paperTheme } from '@/style/libraryThemes';
import { colors } from '@/style/theme';
import { messageOf } from '@/utils/errors';

const paperSettings = {
  icon: (props: { name: string; size: number; color?: string }) => (
    <Icon {...props} name={props.name as IconName} />
  ),
};

export function App() {
  const [launch, setLaunch] = useState<'pending' | 'done' | { failure: string }>('pending');
  useEffect(() => {
    if (launch !== 'pending') return;
    launchApp().then(
      () => setLaunch('done'),
      (error: unknown) => setLaunch({ failure: messageOf(error) }),
    );
  }, [launch]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StatusBar style="dark" />
          {launch === 'pending' ? (
            <OtherTabNotice>
              <ActivityIndicator
                aria-label="Starting"
                size="large"
                color={colors.blue}
                style={styles.fill}
              />
            </OtherTabNotice>
          ) : launch === 'done' ? (
            <>
              <AppNavigator />
              <PaywallHost />
              <ImportHost />
            </>
          ) : (
            <FailureView
              title="Your data could not be opened"
              message={launch.failure}
              onRetry={() => setLaunch('pending')}
            />
          )}
          <FeedbackHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

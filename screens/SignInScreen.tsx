import {
  getFocusedRouteNameFromRoute,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInForm } from '@/components/account/SignInForm';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { closeScreen, openScreen } from '@/services/navigation';
import { useAccountStore, useSessionStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useLinkProgressStore } from '@/stores/signInLinkStore';
import { space, text } from '@/style/theme';

export function SignInScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user, needsSignIn } = useAccountStore();
  const hasSession = useSessionStore(({ session }) => session !== null);
  const isRedeeming = useLinkProgressStore((link) => link.isRedeeming);
  const isOnline = useConnectionStore((connection) => connection.isOnline);

  // Signing in leads to the map, unless it interrupted something.
  useEffect(() => {
    if (!hasSession || isRedeeming || !isFocused) return;
    const previous = navigation.getState()?.routes.at(-2);
    if (previous && getFocusedRouteNameFromRoute(previous) === 'Account') {
      openScreen('Tabs', { screen: 'Map' });
    } else {
      closeScreen();
    }
  }, [hasSession, isRedeeming, isFocused, navigation]);

  return (
    <Page title="Your account" onBack={closeScreen}>
      <View style={styles.column}>
        {needsSignIn ? (
          <Strip
            tone="warning"
            message="Your session has ended. Sign in to sync again. Nothing on this device is lost."
          />
        ) : (
          <Text style={styles.pitch}>
            Plan on a computer, walk with your phone. What you saved as a guest comes with you.
          </Text>
        )}
        {isRedeeming && <Strip tone="info" message="Signing in with your link…" />}
        {!isOnline && (
          <Strip tone="warning" icon="cloud-off" message="Signing in needs a connection." />
        )}
        <SignInForm knownEmail={user?.email} />
        <Button
          label={user ? 'Not now' : 'Continue as guest'}
          variant="plain"
          onPress={closeScreen}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.m },
  pitch: { ...text.note, textAlign: 'center' },
});

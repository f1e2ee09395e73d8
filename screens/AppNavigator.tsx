import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FollowingStrip } from '@/components/follow/FollowingStrip';
import { RecordingStrip } from '@/components/record/RecordingStrip';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pinned } from '@/components/ui/Text';
import { navigationRef, onNavigationReady } from '@/services/navigation';
import { navigationTheme } from '@/style/libraryThemes';
import { colors, text } from '@/style/theme';
import type { StackParams, TabParams } from '@/types/navigation';
import { AccountScreen } from './AccountScreen';
import { FollowScreen } from './FollowScreen';
import { LibraryScreen } from './LibraryScreen';
import { LineDetailScreen } from './LineDetailScreen';
import { MapScreen } from './MapScreen';
import { MarkerEditorScreen } from './MarkerEditorScreen';
import { OfflineRegionsScreen } from './OfflineRegionsScreen';
import { PolygonEditorScreen } from './PolygonEditorScreen';
import { RecordScreen } from './RecordScreen';
import { RegionEditorScreen } from './RegionEditorScreen';
import { RouteEditorScreen } from './RouteEditorScreen';
import { SearchScreen } from './SearchScreen';
import { SignInScreen } from './SignInScreen';
import { UpgradeScreen } from './UpgradeScreen';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Library: 'bookmarks',
  Record: 'radio-button-checked',
  Account: 'person',
};

const linking: LinkingOptions<StackParams> = {
  // On phones, links are places, files and sign-in codes, which their services open.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: '', Library: 'library', Record: 'record', Account: 'account' } },
      SignIn: 'sign-in',
      Upgrade: 'upgrade',
      Search: 'find',
      LineDetail: 'line/:kind/:id',
      Follow: 'follow/:kind/:id',
      RouteEditor: 'edit/route/:id?',
      MarkerEditor: { path: 'edit/marker/:id?', parse: { lat: Number, lon: Number } },
      PolygonEditor: 'edit/polygon/:id?',
      OfflineRegions: 'offline',
      RegionEditor: { path: 'offline/new', parse: { s: Number, w: Number, n: Number, e: Number } },
    },
  },
};

const guarded = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

const tabBar = (props: BottomTabBarProps) => (
  <Pinned>
    {props.state.routes[props.state.index]?.name !== 'Record' && <RecordingStrip />}
    <FollowingStrip />
    <BottomTabBar {...props} />
  </Pinned>
);

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={guarded}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: route.name,
        tabBarAccessibilityLabel: route.name,
        // The bar's height is fixed, and would cut larger labels off.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: text.caption.fontSize,
          fontWeight: '600',
        },
        tabBarStyle: Platform.select({ web: { height: 56 } }),
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} color={String(color)} />,
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Map'} – Outdoor GPS` }}
      onReady={onNavigationReady}
    >
      <Stack.Navigator screenLayout={guarded} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} options={{ title: 'Plans' }} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ title: 'Search', animation: 'fade' }}
        />
        <Stack.Screen
          name="LineDetail"
          component={LineDetailScreen}
          options={{ title: 'Details' }}
        />
        <Stack.Screen
          name="Follow"
          component={FollowScreen}
          options={{ title: 'Follow', gestureEnabled: false }}
        />
        <Stack.Screen
          name="RouteEditor"
          component={RouteEditorScreen}
          options={{ title: 'Route', gestureEnabled: false }}
        />
        <Stack.Screen
          name="MarkerEditor"
          component={MarkerEditorScreen}
          options={{ title: 'Marker' }}
        />
        <Stack.Screen
          name="PolygonEditor"
          component={PolygonEditorScreen}
          options={{ title: 'Polygon' }}
        />
        <Stack.Screen
          name="OfflineRegions"
          component={OfflineRegionsScreen}
          options={{ title: 'Offline regions' }}
        />
        <Stack.Screen
          name="RegionEditor"
          component={RegionEditorScreen}
          options={{ title: 'Download a map' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

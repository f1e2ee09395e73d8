// Everything that is faked. The rest of the app, and the libraries' JavaScript, run as shipped.
import 'react-native-gesture-handler/jestSetup';
import '../fakes/withoutBuffer';

const FAKES = {
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/netinfo': 'network',
  'expo-clipboard': 'clipboard',
  'expo-document-picker': 'documentPicker',
  'expo-file-system': 'fileSystem',
  'expo-haptics': 'haptics',
  'expo-keep-awake': 'keepAwake',
  'expo-linking': 'linking',
  'expo-location': 'location',
  'expo-notifications': 'notifications',
  'expo-secure-store': 'secureStore',
  'expo-sharing': 'sharing',
  'expo-task-manager': 'location',
  'react-native-maps': 'maps',
  'react-native/Libraries/AppState/AppState': 'appState',
  'react-native/Libraries/Share/Share': 'textShare',
  'react-native/Libraries/Utilities/BackHandler': 'backButton',
  'react-native/Libraries/Vibration/Vibration': 'vibration',
  '../../../node_modules/expo-sqlite/build/ExpoSQLite': 'sqlite',
};

for (const [name, fake] of Object.entries(FAKES)) {
  jest.doMock(name, () => require(`../fakes/${fake}`));
}
jest.doMock('expo-crypto', () => require('node:crypto'));
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// In development builds this looks for the bundler.
jest.doMock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
}));

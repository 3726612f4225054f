/**
 * Replaces every library that needs a phone with a mock over `device`. Import this module before
 * any module of lib/native/.
 */
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fs'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  '@react-native-camera-roll/camera-roll',
  () => jest.requireActual('./file-receivers').cameraRollModule,
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('./clipboard'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@shopify/react-native-skia', () => jest.requireActual('./skia'));
jest.mock('react-native-device-info', () => ({
  getDeviceType: jest.fn(() => 'Handset'),
  getTotalMemorySync: jest.fn(() => 2 * 1024 ** 3),
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock(
  'react-native-share',
  () => jest.requireActual('./file-receivers').shareModule,
);
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('./worklet-runtimes'),
}));
jest.mock('react-native-zip-archive', () =>
  jest.requireActual('./zip-archive'),
);

jest.mock(
  '../../../specs/NativeContentMetadata',
  () => jest.requireActual('./android-modules').contentMetadataModule,
);
jest.mock('../../../specs/NativeMp4Encoder', () =>
  jest.requireActual('./mp4-encoder'),
);
jest.mock(
  '../../../specs/NativeWallpaper',
  () => jest.requireActual('./android-modules').wallpaperModule,
);
// `ActivityIndicator` loads it on Android, where it imports itself, since Jest resolves for iOS.
jest.mock(
  'react-native/Libraries/Components/ProgressBarAndroid/ProgressBarAndroid',
  () => ({default: 'ProgressBarAndroid'}),
);

// `jest.spyOn` needs writable exports.
jest.mock('react-native/Libraries/ReactNative/AppRegistryImpl', () => ({
  __esModule: true,
  ...jest.requireActual('react-native/Libraries/ReactNative/AppRegistryImpl'),
}));

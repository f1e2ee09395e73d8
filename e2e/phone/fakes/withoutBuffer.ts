// @exodus/bytes takes a global Buffer to mean Node, and then asks Expo's TextDecoder for UTF-16,
// which throws. Phones have no Buffer, so it is hidden while the library looks at its platform.
const PLATFORM = '../../../node_modules/@exodus/bytes/fallback/platform.native.js';

jest.doMock(PLATFORM, () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual(PLATFORM);
  } finally {
    globalThis.Buffer = Buffer;
  }
});

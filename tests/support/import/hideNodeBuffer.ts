// The library takes Node's Buffer as a sign of a complete TextDecoder, but Expo's has only UTF-8.
// Loaded without Buffer, as on a phone, it uses its own decoders.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});

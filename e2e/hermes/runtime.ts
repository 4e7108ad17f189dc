// What Expo and React Native add to the engine on a phone, and nothing else.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

const quiet = () => {};
Object.assign(globalThis, {
  TextDecoder,
  console: { log: quiet, info: quiet, warn: quiet, error: quiet },
  crypto: { getRandomValues: (bytes) => bytes.set(bytes.map(() => Math.random() * 256)) ?? bytes },
});

// It makes a TextDecoder as it loads.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { URL, URLSearchParams } = require('expo/src/winter/url');
Object.assign(globalThis, { URL, URLSearchParams });

// What the app's Hermes has, by its source, and the older one under test lacks.
/* eslint-disable no-extend-native */
import { fromByteArray } from 'base64-js';

const bytesOf = (binary) => Uint8Array.from(binary, (byte) => byte.charCodeAt(0));
const btoa = (binary) => fromByteArray(bytesOf(binary));

class TextEncoder {
  encode(text = '') {
    return bytesOf(unescape(encodeURIComponent(text)));
  }
}

// A phone's has Collator, NumberFormat and DateTimeFormat, which this code does not use. It has no PluralRules.
Object.assign(globalThis, { TextEncoder, btoa, Intl: {} });

Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

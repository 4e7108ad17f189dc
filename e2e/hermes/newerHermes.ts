// What the app's Hermes has, by its source, and the older one under test lacks.
/* eslint-disable no-extend-native */
class TextEncoder {
  encode(text = '') {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

// A phone's has Collator, NumberFormat and DateTimeFormat, which this code does not use. It has no PluralRules.
Object.assign(globalThis, { TextEncoder, Intl: {} });

Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

/** Globals that React Native, Expo and a current Hermes provide, and hermes-engine-cli lacks. */
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.typed-array.at';

declare function print(...values: unknown[]): void;

class Utf8Encoder {
  encode(text = ''): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

class Utf8Decoder {
  decode(bytes = new Uint8Array()): string {
    return decodeURIComponent(
      escape(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    );
  }
}

Object.assign(globalThis, {
  console: { log: print, info: print, warn: print, error: print },
  TextEncoder: Utf8Encoder,
  TextDecoder: Utf8Decoder,
});

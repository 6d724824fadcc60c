// Hermes has no Web Crypto, so src/adapters/native/installPolyfills.ts defines this global on the phone.
declare const crypto: {randomUUID(): string};

/** Returns a version 4 UUID from a cryptographically secure source. */
export function createRandomId(): string {
    return crypto.randomUUID();
}

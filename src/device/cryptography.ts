export interface Cryptography {
  /** Bytes from the system's secure random source. */
  generateRandomBytes: (byteCount: number) => Uint8Array;
  /** The SHA-256 hash of `text` in UTF-8, as 64 hex digits. */
  computeSha256: (text: string) => Promise<string>;
}

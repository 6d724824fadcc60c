/**
 * Files in one flat, persistent directory. Store the `fileName`, never a URI: iOS moves the directory when the app is
 * updated.
 */
export interface FileStorageAdapter {
    /** Replaces an existing file. Rejects when the storage is full. */
    writeBase64(fileName: string, base64: string): Promise<void>;
    /** Resolves to null when the file does not exist. */
    readBase64(fileName: string): Promise<string | null>;
    /** Does nothing when the file does not exist. */
    deleteFile(fileName: string): Promise<void>;
    listFileNames(): Promise<string[]>;
    /** Resolves to an image source URI, or to null when the file does not exist. */
    getDisplayUri(fileName: string): Promise<string | null>;
    /** `asset` is the default import of a bundled file, such as a `.ttf` font. */
    readAsset(asset: number): Promise<Uint8Array>;
}

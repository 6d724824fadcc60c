export interface SharedFile {
    /** Includes the extension. The recipient sees it. */
    fileName: string;
    mimeType: string;
    bytes: Uint8Array;
}

/** The share functions open the system share sheet, and resolve also when the user closes it without sharing. */
export interface SharingAdapter {
    shareFile(file: SharedFile): Promise<void>;
    shareText(text: string): Promise<void>;
    /** Deletes the copies that `shareFile` has left on the device. */
    deleteSharedFiles(): Promise<void>;
}

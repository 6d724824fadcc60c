/** An in-memory expo-file-system for `jest.mock`. Like the library, it throws for a missing file or directory. */
export function createFakeExpoFileSystem() {
    const contents = new Map<string, Buffer>();
    const directoryUris = new Set(['file:///documents', 'file:///cache']);

    class Entry {
        readonly uri: string;

        constructor(...segments: (string | Entry)[]) {
            this.uri = segments.map(segment => (typeof segment === 'string' ? segment : segment.uri)).join('/');
        }

        get name() {
            return this.uri.slice(this.uri.lastIndexOf('/') + 1);
        }

        get parentUri() {
            return this.uri.slice(0, this.uri.lastIndexOf('/'));
        }
    }

    class File extends Entry {
        get exists() {
            return contents.has(this.uri);
        }

        write(content: string | Uint8Array, options?: {encoding: 'base64'}) {
            if (!directoryUris.has(this.parentUri)) {
                throw new Error(`Directory does not exist: uri=${this.parentUri}`);
            }
            const buffer = typeof content === 'string' ? Buffer.from(content, options?.encoding) : Buffer.from(content);
            contents.set(this.uri, buffer);
        }

        async bytes() {
            return new Uint8Array(this.readContent());
        }

        async base64() {
            return this.readContent().toString('base64');
        }

        delete() {
            this.readContent();
            contents.delete(this.uri);
        }

        private readContent() {
            const content = contents.get(this.uri);
            if (!content) {
                throw new Error(`File does not exist: uri=${this.uri}`);
            }
            return content;
        }
    }

    class Directory extends Entry {
        create(options?: {idempotent: boolean}) {
            if (directoryUris.has(this.uri) && !options?.idempotent) {
                throw new Error(`Directory already exists: uri=${this.uri}`);
            }
            directoryUris.add(this.uri);
        }

        list() {
            return [...contents.keys()].map(uri => new File(uri)).filter(file => file.parentUri === this.uri);
        }
    }

    return {contents, Directory, File, Paths: {document: 'file:///documents', cache: 'file:///cache'}};
}

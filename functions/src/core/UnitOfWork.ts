import type {
    DocumentData,
    DocumentReference,
    PartialWithFieldValue,
    Query,
    Transaction,
} from 'firebase-admin/firestore';

/**
 * Wraps a transaction so that steps can be composed in any order. Firestore forbids a read after a write, so writes are
 * buffered until `flush`, and a read returns what an earlier step has set or deleted.
 */
export class UnitOfWork {
    private readonly transaction: Transaction;
    private readonly documentsByPath = new Map<string, DocumentData | undefined>();
    private readonly changedReferencesByPath = new Map<string, DocumentReference>();
    private readonly merges: {reference: DocumentReference; data: DocumentData}[] = [];

    constructor(transaction: Transaction) {
        this.transaction = transaction;
    }

    /** Reads the documents in one round trip, so that later calls of `get` need none. */
    async prefetch(references: readonly DocumentReference<unknown>[]): Promise<void> {
        const unreadReferences = references.filter(reference => !this.documentsByPath.has(reference.path));
        if (unreadReferences.length > 0) {
            const snapshots = await this.transaction.getAll(...(unreadReferences as DocumentReference[]));
            snapshots.forEach(snapshot => this.cacheDocument(snapshot.ref.path, snapshot.data()));
        }
    }

    async get<Data>(reference: DocumentReference<Data>): Promise<Data | undefined> {
        await this.prefetch([reference]);
        return this.documentsByPath.get(reference.path) as Data | undefined;
    }

    /** For a document whose absence would be a defect, not a refusal. */
    async getExisting<Data>(reference: DocumentReference<Data>): Promise<Data> {
        const data = await this.get(reference);
        if (data === undefined) {
            throw new Error(`Document does not exist: path=${reference.path}`);
        }
        return data;
    }

    /** The filter is evaluated against stored data; the returned documents include buffered changes. */
    async list<Data>(query: Query<Data>): Promise<Data[]> {
        const {docs} = await this.transaction.get(query as Query);
        docs.forEach(snapshot => this.cacheDocument(snapshot.ref.path, snapshot.data()));
        return docs
            .map(snapshot => this.documentsByPath.get(snapshot.ref.path) as Data | undefined)
            .filter(data => data !== undefined);
    }

    /** Counts stored documents only. */
    async count<Data>(query: Query<Data>): Promise<number> {
        return (await this.transaction.get((query as Query).count())).data().count;
    }

    set<Data>(reference: DocumentReference<Data>, data: NoInfer<Data>): void {
        this.documentsByPath.set(reference.path, data as DocumentData);
        this.changedReferencesByPath.set(reference.path, reference as DocumentReference);
    }

    delete<Data>(reference: DocumentReference<Data>): void {
        this.documentsByPath.set(reference.path, undefined);
        this.changedReferencesByPath.set(reference.path, reference as DocumentReference);
    }

    /** Writes fields without reading the document, as increments need. Later reads do not see the change. */
    merge<Data>(reference: DocumentReference<Data>, data: PartialWithFieldValue<NoInfer<Data>>): void {
        this.merges.push({reference: reference as DocumentReference, data: data as DocumentData});
    }

    flush(): void {
        for (const [path, reference] of this.changedReferencesByPath) {
            const data = this.documentsByPath.get(path);
            if (data === undefined) {
                this.transaction.delete(reference);
            } else {
                this.transaction.set(reference, data);
            }
        }
        this.merges.forEach(({reference, data}) => this.transaction.set(reference, data, {merge: true}));
    }

    private cacheDocument(path: string, data: DocumentData | undefined): void {
        if (!this.documentsByPath.has(path)) {
            this.documentsByPath.set(path, data);
        }
    }
}

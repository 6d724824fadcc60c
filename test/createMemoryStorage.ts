/** An AsyncStorage database in memory. `values` maps a key to its text. */
export function createMemoryStorage(initialValues: Record<string, string> = {}) {
    const values = new Map(Object.entries(initialValues));
    return {
        values,
        getItem: async (key: string) => values.get(key) ?? null,
        setItem: async (key: string, value: string) => void values.set(key, value),
        removeItem: async (key: string) => void values.delete(key),
        getMany: async (keys: string[]) => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        setMany: async (entries: Record<string, string>) =>
            Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
        removeMany: async (keys: string[]) => keys.forEach(key => values.delete(key)),
        getAllKeys: async () => [...values.keys()],
        clear: async () => values.clear(),
    };
}

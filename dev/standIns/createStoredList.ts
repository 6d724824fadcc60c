/** A JSON array in localStorage, where it survives a reload and a test can read it. */
export function createStoredList<Item>(key: string) {
    function readItems(): Item[] {
        return JSON.parse(localStorage.getItem(key) ?? '[]');
    }

    function writeItems(items: Item[]): void {
        localStorage.setItem(key, JSON.stringify(items));
    }

    function appendItem(item: Item): void {
        console.info(key, item);
        writeItems([...readItems(), item]);
    }

    return {readItems, writeItems, appendItem};
}

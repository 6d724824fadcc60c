export interface RandomGenerator {
    /** Returns a number between 0 and 1, both exclusive. */
    getFraction(): number;
    /** Returns an integer from 0 to `count - 1`. */
    getIndex(count: number): number;
    shuffleItems<Item>(items: readonly Item[]): Item[];
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Park-Miller generator, which gives the same sequence on every engine. `seed` is a positive integer. */
export function createRandomGenerator(seed: number): RandomGenerator {
    let state = seed;

    function getFraction(): number {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    }

    function getIndex(count: number): number {
        return Math.floor(getFraction() * count);
    }

    function shuffleItems<Item>(items: readonly Item[]): Item[] {
        const shuffledItems: Item[] = [];
        items.forEach((item, index) => shuffledItems.splice(getIndex(index + 1), 0, item));
        return shuffledItems;
    }

    return {getFraction, getIndex, shuffleItems};
}

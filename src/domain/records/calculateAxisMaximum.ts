// Half of each factor is a round number too, for the middle grid line.
const ROUND_FACTORS = [1, 2, 3, 4, 6, 8];
const MIN_AXIS_MAXIMUM = 2;

/** The smallest round number that is at least `maxValue` and whose half is an integer. */
export function calculateAxisMaximum(maxValue: number): number {
    const value = Math.max(maxValue, MIN_AXIS_MAXIMUM);
    const magnitude = 10 ** Math.floor(Math.log10(value));
    const candidates = ROUND_FACTORS.map(factor => factor * magnitude);
    return candidates.find(candidate => candidate >= value && candidate % 2 === 0) ?? 10 * magnitude;
}

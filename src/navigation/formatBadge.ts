const MAX_BADGE_COUNT = 99;

export function formatBadge(count: number): string {
    if (count > MAX_BADGE_COUNT) {
        return `${MAX_BADGE_COUNT}+`;
    }
    return count > 0 ? String(count) : '';
}

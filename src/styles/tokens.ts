export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32} as const;

export const radius = {field: 14, tile: 14, button: 16, card: 20, sheet: 24, pill: 999} as const;

export const sizes = {
    touchTarget: 48,
    /** Minimum height of a field or a full-size button. */
    control: 52,
    /** Bottom padding that lets the last row of a list scroll clear of the floating button. */
    floatingButtonClearance: 96,
} as const;

export const durationsMs = {short: 150, medium: 250} as const;

export const DISABLED_OPACITY = 0.45;

export const PICKUP_ISSUE_REASONS = ['nobody_there', 'food_gone', 'food_unsafe', 'does_not_fit', 'other'] as const;
export const DROPOFF_ISSUE_REASONS = ['closed', 'refused', 'vehicle_trouble', 'other'] as const;
export const HAND_BACK_REASONS = ['unwell', 'vehicle_trouble', 'out_of_time', 'other'] as const;

export const ISSUE_REASONS = [...PICKUP_ISSUE_REASONS, ...DROPOFF_ISSUE_REASONS, ...HAND_BACK_REASONS] as const;
export type IssueReason = (typeof ISSUE_REASONS)[number];

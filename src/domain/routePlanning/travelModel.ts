const AVERAGE_SPEED_KM_PER_HOUR = 25;

export const MS_PER_MINUTE = 60_000;
export const TRAVEL_MINUTES_PER_KM = 60 / AVERAGE_SPEED_KM_PER_HOUR;
/** Spent at each pickup, and once per visit to the organization regardless of the dropoff count. */
export const SERVICE_MINUTES = 5;
export const MAX_COLD_MINUTES = 120;

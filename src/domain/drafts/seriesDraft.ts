import type {Address} from '../../entities/Address';
import {MINUTES_PER_DAY, seriesInputSchema, type DonationSeries, type SeriesInput} from '../../entities/DonationSeries';
import {createFoodDraft, parseFoodDraft, type DraftResult, type FoodContext, type FoodDraft} from './foodDraft';

const DEFAULT_START_MINUTE = 16 * 60;
const DEFAULT_END_MINUTE = 18 * 60;

export type SeriesDraft = FoodDraft &
    Pick<SeriesInput, 'weekdays' | 'startMinute' | 'endMinute' | 'bestBeforeOffsetMinutes'>;

export interface SeriesDraftContext extends FoodContext {
    source?: DonationSeries;
}

export function createSeriesDraft(defaultAddress: Address, context: SeriesDraftContext): SeriesDraft {
    const {source} = context;
    return {
        ...createFoodDraft(source?.address ?? defaultAddress, context),
        weekdays: source?.weekdays ?? [],
        startMinute: source?.startMinute ?? DEFAULT_START_MINUTE,
        endMinute: source?.endMinute ?? DEFAULT_END_MINUTE,
        bestBeforeOffsetMinutes: source?.bestBeforeOffsetMinutes ?? 0,
    };
}

/** The `endMinute` for a time of day. A time before the start is on the next day. */
export function toEndMinute(minuteOfDay: number, startMinute: number): number {
    return minuteOfDay < startMinute ? minuteOfDay + MINUTES_PER_DAY : minuteOfDay;
}

export function parseSeriesDraft(draft: SeriesDraft, context: SeriesDraftContext): DraftResult<SeriesInput> {
    return parseFoodDraft(seriesInputSchema, draft, {}, context);
}

import {donationInputSchema, type Donation, type DonationInput} from '../../entities/Donation';
import type {Address} from '../../entities/Address';
import type {EpochMs} from '../../entities/fields';
import {validateDonationTimes} from '../validateDonationTimes';
import {createFoodDraft, parseFoodDraft, type DraftResult, type FoodContext, type FoodDraft} from './foodDraft';
import {createSavedTimesDraft, createTimesDraft, resolveTimes, type TimesDraft} from './timesDraft';

export type DonationDraft = FoodDraft & TimesDraft;

export interface DonationDraftContext extends FoodContext {
    source?: Donation;
    /** True when the form edits `source`; false when it posts a copy of it or a new donation. */
    isEdit: boolean;
}

export function createDonationDraft(address: Address, context: DonationDraftContext, now: EpochMs): DonationDraft {
    const {source, isEdit} = context;
    const times =
        source && isEdit
            ? createSavedTimesDraft(source, now)
            : createTimesDraft(now, source && source.bestBefore - source.windowEnd);
    return {...createFoodDraft(address, context), ...times};
}

/** The result has no photos, because their ids are known only once they are uploaded. */
export function parseDonationDraft(
    draft: DonationDraft,
    context: DonationDraftContext,
    now: EpochMs,
): DraftResult<DonationInput> {
    const times = resolveTimes(draft, draft.address.timeZone, now);
    const result = parseFoodDraft(donationInputSchema, draft, {...times, photoUrls: []}, context);
    const timeErrors = validateDonationTimes(times, now, context.isEdit ? context.source?.windowStart : undefined);
    return Object.keys(timeErrors).length > 0 ? {errors: {...result.errors, ...timeErrors}} : result;
}

import type {DonationSeries, SeriesInput} from '../src/entities/DonationSeries';
import {buildAddress} from './buildEntities';
import {buildAddressInput} from './server/inputs';

/** Thursdays from 18:00 to 20:00. */
export function buildSeriesInput(overrides: Partial<SeriesInput> = {}): SeriesInput {
    return {
        title: 'Day-old bread',
        category: 'bakery',
        quantity: 8,
        unit: 'boxes',
        storage: 'ambient',
        allergens: ['gluten'],
        notes: '',
        address: buildAddressInput(),
        weekdays: [4],
        startMinute: 18 * 60,
        endMinute: 20 * 60,
        bestBeforeOffsetMinutes: 0,
        ...overrides,
    };
}

export function buildSeries(overrides: Partial<DonationSeries> = {}): DonationSeries {
    return {
        ...buildSeriesInput(),
        id: 'series',
        donorId: 'donor',
        address: buildAddress(),
        isPaused: false,
        skippedDates: [],
        postedDates: [],
        nextPostAt: null,
        createdAt: 0,
        ...overrides,
    };
}

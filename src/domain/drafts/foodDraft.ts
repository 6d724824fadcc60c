import type {z} from 'zod';
import type {Address} from '../../entities/Address';
import type {Food, FoodCategory, StorageType} from '../../entities/Donation';
import {LIMITS} from '../../entities/limits';
import type {FieldErrors} from '../../entities/OperationError';
import type {UnitSystem} from '../../entities/User';
import {formatNumberForInput, formatWeight} from '../formatQuantity';
import {parseQuantity} from '../parseQuantity';
import {fromKilograms, toKilograms} from '../units';

/** The fields that the donation form and the weekly form share, as typed. */
export interface FoodDraft extends Omit<Food, 'category' | 'quantity'> {
    category: FoodCategory | null;
    /** With the unit `kg`, this is in the user's unit of weight. */
    quantity: string;
    address: Address;
}

export interface FoodContext {
    unitSystem: UnitSystem;
    locale: string;
    /** The food with which the form was prefilled. */
    source?: Food;
}

export type DraftResult<Input> = {input: Input; errors?: undefined} | {input?: undefined; errors: FieldErrors};

const DEFAULT_STORAGE_BY_CATEGORY: Partial<Record<FoodCategory, StorageType>> = {
    dairy: 'chilled',
    prepared: 'chilled',
    frozen: 'frozen',
};

export function getDefaultStorage(category: FoodCategory): StorageType {
    return DEFAULT_STORAGE_BY_CATEGORY[category] ?? 'ambient';
}

function formatQuantityText({quantity, unit}: Food, unitSystem: UnitSystem): string {
    return formatNumberForInput(unit === 'kg' ? fromKilograms(quantity, unitSystem) : quantity);
}

export function createFoodDraft(address: Address, {source, unitSystem}: FoodContext): FoodDraft {
    return {
        title: source?.title ?? '',
        category: source?.category ?? null,
        quantity: source ? formatQuantityText(source, unitSystem) : '',
        unit: source?.unit ?? 'kg',
        storage: source?.storage ?? 'ambient',
        allergens: source?.allergens ?? [],
        notes: source?.notes ?? '',
        address,
    };
}

function readQuantity({quantity: text, unit}: FoodDraft, {source, unitSystem, locale}: FoodContext): number | null {
    // The prefilled text is rounded, so parsing it would change an amount that the user did not touch.
    if (source?.unit === unit && text === formatQuantityText(source, unitSystem)) {
        return source.quantity;
    }
    const quantity = parseQuantity(text, locale);
    return quantity !== null && unit === 'kg' ? toKilograms(quantity, unitSystem) : quantity;
}

/** Replaces the schema's message where the typed text or the user's unit is the cause. */
function describeQuantityError(draft: FoodDraft, quantity: number | null, unitSystem: UnitSystem): FieldErrors {
    if (quantity === null && draft.quantity.trim() !== '') {
        return {quantity: `Enter just a number, like 12 or ${formatNumberForInput(2.5)}.`};
    }
    if (quantity !== null && quantity > LIMITS.quantity && draft.unit === 'kg') {
        return {quantity: `Enter at most ${formatWeight(LIMITS.quantity, unitSystem)}.`};
    }
    return {};
}

/** Checks `draft` and `otherFields` against the schema that the server uses. Errors are keyed by top-level field. */
export function parseFoodDraft<Input>(
    schema: z.ZodType<Input>,
    draft: FoodDraft,
    otherFields: Partial<Input>,
    context: FoodContext,
): DraftResult<Input> {
    const quantity = readQuantity(draft, context);
    const result = schema.safeParse({...draft, quantity, ...otherFields});
    if (result.success) {
        return {input: result.data};
    }
    const errors: FieldErrors = {};
    for (const {path, message} of result.error.issues) {
        errors[String(path[0])] ??= message;
    }
    return {errors: {...errors, ...describeQuantityError(draft, quantity, context.unitSystem)}};
}

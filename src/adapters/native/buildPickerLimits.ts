import type {DateTimePickerProps} from '../DateTimePickerAdapter';

export function buildPickerLimits({minimum, maximum}: Pick<DateTimePickerProps, 'minimum' | 'maximum'>) {
    return {
        minimumDate: minimum === undefined ? undefined : new Date(minimum),
        // The library throws when the maximum precedes the minimum, which happens once a form's deadline has passed.
        maximumDate: maximum === undefined ? undefined : new Date(Math.max(maximum, minimum ?? maximum)),
    };
}

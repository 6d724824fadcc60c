import type {PhoneNumber} from '../../../src/entities/PhoneNumber';

export function isSamePhoneNumber(first: PhoneNumber, second: PhoneNumber): boolean {
    return first.e164 === second.e164 && first.extension === second.extension;
}

import {DEVICE_TIME_ZONE} from '../domain/formatTime';
import {toIsoDate} from '../domain/routeDates';
import type {IsoDate} from '../entities/fields';
import {useNow} from './useNow';
import {useOrganization} from './useOrganization';

/** The current day in the organization's zone, or for a donor in the device's. */
export function useToday(): IsoDate {
    const {item: organization} = useOrganization();
    return toIsoDate(useNow(), organization?.timeZone ?? DEVICE_TIME_ZONE);
}

import type {DeliveryParties} from '../../entities/Delivery';
import type {Role} from '../../entities/User';

export const DELETED_DONOR_NAME = 'Former donor';

export function getDonorName({donorName}: DeliveryParties): string {
    return donorName ?? DELETED_DONOR_NAME;
}

/** The name of the other side: the organization for a donor, and the donor for staff. */
export function getPartnerName(parties: DeliveryParties, role: Role): string {
    return role === 'donor' ? parties.organizationName : getDonorName(parties);
}

export function sortByPartnerName<Item extends DeliveryParties>(items: readonly Item[], role: Role): Item[] {
    const {compare} = new Intl.Collator();
    return [...items].sort((first, second) => compare(getPartnerName(first, role), getPartnerName(second, role)));
}

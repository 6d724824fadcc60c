import type {Food} from './Donation';
import type {EpochMs, IsoDate} from './fields';
import type {Organization} from './Organization';

/** The donor and the organization of a delivery, as they were named at that time. */
export interface DeliveryParties {
    orgId: string;
    organizationName: string;
    /** Tells two donors of one name apart, also after an account is deleted. It differs between organizations. */
    donorReference: string;
    /** Null once the donor's account is deleted, like `donorName`. */
    donorId: string | null;
    donorName: string | null;
}

/** `deliveries/{id}`, with the donation's id. A correction changes only `quantity`, `weightKg` and `temperatureC`. */
export interface Delivery extends DeliveryParties, Pick<Food, 'title' | 'category' | 'storage' | 'unit'> {
    id: string;
    /** Null once the donor's account is deleted. */
    donorAddress: string | null;
    /** Null once the driver's account is deleted, like `driverName`. */
    driverId: string | null;
    driverName: string | null;

    postedQuantity: number;
    /** What was delivered, in `unit`. */
    quantity: number;
    /** Null for servings or boxes that nobody weighed. */
    weightKg: number | null;
    temperatureC: number | null;

    /** True when the pickup was no later than the end of its window. */
    isOnTime: boolean;
    deliveredAt: EpochMs;
    /** The day of `deliveredAt` in `timeZone`. It decides the month and the year in which the delivery counts. */
    date: IsoDate;
    /** The time of day of `deliveredAt` in `timeZone`, as `HH:mm`. */
    time: string;
    /** The organization's zone at the time of delivery. */
    timeZone: string;
}

/** What a receipt prints about an organization. A donor cannot read the organization's own document. */
export interface ReceiptIssuer {
    name: string;
    address: string;
    /** Empty when the organization has entered none. */
    taxId: string;
    isStatementConfirmed: boolean;
}

export function toReceiptIssuer({name, address, taxId, receiptStatementConfirmedAt}: Organization): ReceiptIssuer {
    return {name, address: address.text, taxId, isStatementConfirmed: receiptStatementConfirmedAt !== null};
}

import type {Delivery, ReceiptIssuer} from '../../entities/Delivery';
import type {IsoDate} from '../../entities/fields';
import type {UnitSystem} from '../../entities/User';
import {formatQuantity, formatWeight} from '../formatQuantity';
import {CATEGORY_LABELS} from '../labels';
import {formatAmounts, formatDeliveryCount} from './formatImpact';
import {sumDeliveries} from './impactCounters';
import {getDonorName} from './parties';
import {formatRecordDate} from './recordDates';

export const RECEIPT_STATEMENT = 'No goods or services were provided in exchange for the food listed here.';

// Four-byte characters in a longer name could exceed the 255 bytes that a file name may have.
const MAX_FILE_NAME_PART_LENGTH = 24;

export interface ReceiptParty {
    role: string;
    name: string;
    details: string[];
}

export interface ReceiptRow {
    id: string;
    date: string;
    title: string;
    detail: string;
    weight: string;
}

/** All texts of a receipt, which the preview and the PDF only lay out. */
export interface Receipt {
    fileName: string;
    title: string;
    subtitle: string;
    parties: ReceiptParty[];
    rows: ReceiptRow[];
    total: string;
    /** Null until the organization's admin has confirmed it. */
    statement: string | null;
    footnote: string;
}

export interface ReceiptOptions {
    /** The year of a yearly summary; null for the receipt of one delivery. */
    year: number | null;
    issuedDate: IsoDate;
    unitSystem: UnitSystem;
}

function buildRow({id, date, title, category, quantity, unit, weightKg}: Delivery, unitSystem: UnitSystem): ReceiptRow {
    const categoryLabel = CATEGORY_LABELS[category];
    return {
        id,
        date: formatRecordDate(date),
        title,
        detail: unit === 'kg' ? categoryLabel : `${categoryLabel} · ${formatQuantity(quantity, unit, unitSystem)}`,
        weight: weightKg === null ? 'Not weighed' : formatWeight(weightKg, unitSystem),
    };
}

function buildParties(delivery: Delivery, {name, address, taxId}: ReceiptIssuer): ReceiptParty[] {
    const donorDetails = [delivery.donorAddress, `Reference ${delivery.donorReference}`];
    return [
        {role: 'Received by', name, details: taxId === '' ? [address] : [address, `Tax ID ${taxId}`]},
        {role: 'Donated by', name: getDonorName(delivery), details: donorDetails.filter(detail => detail !== null)},
    ];
}

/** Drops the last word of a truncated name, since it may be incomplete. */
function truncateName(name: string): string {
    const truncated = [...name].slice(0, MAX_FILE_NAME_PART_LENGTH).join('');
    return truncated === name ? name : truncated.replace(/\s+\S*$/, '');
}

function buildFileName(prefix: string, parties: ReceiptParty[]): string {
    return `${[prefix, ...parties.map(({name}) => truncateName(name))].join(' ')}.pdf`;
}

/** `deliveries` are those of one donor to one organization, oldest first. The latest supplies the donor's details. */
export function buildReceipt(deliveries: Delivery[], issuer: ReceiptIssuer, options: ReceiptOptions): Receipt {
    const {year, issuedDate, unitSystem} = options;
    const latest = deliveries.at(-1);
    if (!latest) {
        throw new Error(`A receipt requires at least one delivery: year=${year}`);
    }
    const parties = buildParties(latest, issuer);
    const issued = `Issued ${formatRecordDate(issuedDate)} with Gleanway`;
    const headings =
        year === null
            ? {
                  fileName: buildFileName(`Receipt ${latest.date}`, parties),
                  title: 'Donation receipt',
                  subtitle: `Delivered ${formatRecordDate(latest.date)}`,
                  footnote: `${issued} · Donation ${latest.id}`,
              }
            : {
                  fileName: buildFileName(`Donations ${year}`, parties),
                  title: `Donations in ${year}`,
                  subtitle: `Yearly summary · ${formatDeliveryCount(deliveries.length)}`,
                  footnote: `${issued} · Summary ${latest.donorReference}-${year}`,
              };

    return {
        ...headings,
        parties,
        rows: deliveries.map(delivery => buildRow(delivery, unitSystem)),
        total: formatAmounts(sumDeliveries(deliveries), unitSystem),
        statement: issuer.isStatementConfirmed ? RECEIPT_STATEMENT : null,
    };
}

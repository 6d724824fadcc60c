import type {Delivery} from '../../entities/Delivery';
import type {IsoMonth} from '../../entities/fields';
import type {UnitSystem} from '../../entities/User';
import {CATEGORY_LABELS, STORAGE_LABELS} from '../labels';
import {fromCelsius, fromKilograms, TEMPERATURE_UNIT_LABELS, WEIGHT_UNIT_LABELS} from '../units';
import {formatCsv} from './formatCsv';
import {sumDeliveries, type Impact} from './impactCounters';
import {getDonorName} from './parties';
import {getMonthRange, toIsoMonth, type DateRange} from './recordDates';

const DECIMAL_COUNT = 3;

interface DonorMonth extends Impact {
    month: IsoMonth;
    latest: Delivery;
}

function roundNumber(value: number): number {
    return Number(value.toFixed(DECIMAL_COUNT));
}

/** An unknown weight is an empty cell, never zero. */
function convertWeight(weightKg: number | null, unitSystem: UnitSystem): number | null {
    return weightKg ? roundNumber(fromKilograms(weightKg, unitSystem)) : null;
}

export function buildDeliveriesCsv(deliveries: readonly Delivery[], unitSystem: UnitSystem): string {
    const convertAmount = (amount: number, {unit}: Delivery) =>
        unit === 'kg' ? convertWeight(amount, unitSystem) : amount;

    return formatCsv<Delivery>(
        {
            Date: ({date}) => date,
            Time: ({time}) => time,
            'Time zone': ({timeZone}) => timeZone,
            Organization: ({organizationName}) => organizationName,
            Donor: getDonorName,
            'Donor reference': ({donorReference}) => donorReference,
            'Donor address': ({donorAddress}) => donorAddress,
            Food: ({title}) => title,
            Category: ({category}) => CATEGORY_LABELS[category],
            Storage: ({storage}) => STORAGE_LABELS[storage],
            'Posted amount': delivery => convertAmount(delivery.postedQuantity, delivery),
            'Delivered amount': delivery => convertAmount(delivery.quantity, delivery),
            Unit: ({unit}) => (unit === 'kg' ? WEIGHT_UNIT_LABELS[unitSystem] : unit),
            'Weight (lb)': ({weightKg}) => convertWeight(weightKg, 'imperial'),
            'Weight (kg)': ({weightKg}) => convertWeight(weightKg, 'metric'),
            [`Temperature (${TEMPERATURE_UNIT_LABELS[unitSystem]})`]: ({temperatureC}) =>
                temperatureC === null ? null : roundNumber(fromCelsius(temperatureC, unitSystem)),
            'Picked up on time': ({isOnTime}) => (isOnTime ? 'Yes' : 'No'),
            Driver: ({driverName}) => driverName,
            'Donation ID': ({id}) => id,
        },
        deliveries,
    );
}

function listDonorMonths(deliveries: readonly Delivery[]): DonorMonth[] {
    const groups = new Map<string, {month: IsoMonth; latest: Delivery; members: Delivery[]}>();
    for (const delivery of deliveries) {
        const month = toIsoMonth(delivery.date);
        const key = `${month}/${delivery.orgId}/${delivery.donorReference}`;
        const members = groups.get(key)?.members ?? [];
        members.push(delivery);
        groups.set(key, {month, latest: delivery, members});
    }

    const {compare} = new Intl.Collator();
    return [...groups.values()]
        .map(({members, ...group}) => ({...group, ...sumDeliveries(members)}))
        .sort(
            (first, second) =>
                compare(first.month, second.month) ||
                compare(getDonorName(first.latest), getDonorName(second.latest)) ||
                compare(first.latest.organizationName, second.latest.organizationName),
        );
}

/** One row for each month, donor and organization. `From` and `To` show where `range` covers only part of a month. */
export function buildMonthlyWeightCsv(deliveries: readonly Delivery[], range: DateRange): string {
    const getCoveredRange = (month: IsoMonth): DateRange => ({
        firstDate: month === toIsoMonth(range.firstDate) ? range.firstDate : getMonthRange(month).firstDate,
        lastDate: month === toIsoMonth(range.lastDate) ? range.lastDate : getMonthRange(month).lastDate,
    });

    return formatCsv<DonorMonth>(
        {
            Month: ({month}) => month,
            From: ({month}) => getCoveredRange(month).firstDate,
            To: ({month}) => getCoveredRange(month).lastDate,
            Organization: ({latest}) => latest.organizationName,
            Donor: ({latest}) => getDonorName(latest),
            'Donor reference': ({latest}) => latest.donorReference,
            'Donor address': ({latest}) => latest.donorAddress,
            Deliveries: ({deliveryCount}) => deliveryCount,
            'Weight (lb)': ({weightKg}) => convertWeight(weightKg, 'imperial'),
            'Weight (kg)': ({weightKg}) => convertWeight(weightKg, 'metric'),
            'Servings not weighed': ({servings}) => servings,
            'Boxes not weighed': ({boxes}) => boxes,
        },
        listDonorMonths(deliveries),
    );
}

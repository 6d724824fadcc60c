import {getDonationDeadline} from '../../../src/domain/donationDeadline';
import {formatQuantity, formatTemperature} from '../../../src/domain/formatQuantity';
import {STORAGE_LABELS} from '../../../src/domain/labels';
import {getEffectiveMeasurement, getRemainingQuantity} from '../../../src/domain/measurements';
import type {Donation, TimedAlert} from '../../../src/entities/Donation';
import type {EpochMs} from '../../../src/entities/fields';
import type {UnitSystem} from '../../../src/entities/User';
import type {NotificationContent} from '../core/runTransaction';
import {buildMessage, getOrganizationName, quoteTitle, summarizeDonations} from './buildMessage';
import {formatMessageTime} from './formatMessageTime';

function formatDeadline(donation: Donation): string {
    return formatMessageTime(getDonationDeadline(donation), donation.timeZone);
}

export const donationMessages = {
    describeNearby(donation: Donation) {
        const body = `${quoteTitle(donation)} is available until ${formatDeadline(donation)}.`;
        return buildMessage(donation, 'donation_nearby', 'New donation nearby', body);
    },

    describeClaim(donation: Donation) {
        const body = `${getOrganizationName(donation)} claimed ${quoteTitle(donation)}.`;
        return buildMessage(donation, 'matched', 'Donation matched', body);
    },

    describeEdit(previous: Donation, edited: Donation, changeLabels: string[]) {
        const {windowStart, windowEnd, timeZone} = edited;
        const sentences = [`The donor changed ${quoteTitle(previous)}: ${changeLabels.join(', ')}.`];
        if (windowStart !== previous.windowStart || windowEnd !== previous.windowEnd) {
            const [start, end] = [windowStart, windowEnd].map(time => formatMessageTime(time, timeZone));
            sentences.push(`Pickup is now from ${start} to ${end}.`);
        }
        return buildMessage(edited, 'plan_changed', 'Donation changed', sentences.join(' '));
    },

    /** `donation` is the state before the unmatch. */
    describeUnmatch(donation: Donation, now: EpochMs) {
        const sentences = [`${getOrganizationName(donation)} won’t be picking up ${quoteTitle(donation)}.`];
        if (now >= getDonationDeadline(donation)) {
            sentences.push('It has expired, so post it again if the food is still good.');
        } else if (donation.cancellationRequest) {
            sentences.push('It’s open again, and you can now cancel it yourself.');
        } else {
            sentences.push('It’s open to other organizations again.');
        }
        return buildMessage(donation, 'plan_changed', 'Donation unmatched', sentences.join(' '));
    },

    describeCancellation(donation: Donation) {
        const body = `${quoteTitle(donation)} was cancelled and won’t be picked up.`;
        return buildMessage(donation, 'cancelled', 'Donation cancelled', body);
    },

    describeCancellationRequest(donation: Donation) {
        const body = `The donor asked to cancel ${quoteTitle(donation)}. The pickup stands until staff accept.`;
        return buildMessage(donation, 'needs_attention', 'Cancellation requested', body);
    },

    describeDeclinedCancellation(donation: Donation) {
        const body = `${getOrganizationName(donation)} declined the request to cancel ${quoteTitle(donation)}.`;
        return buildMessage(donation, 'plan_changed', 'The pickup is still on', body);
    },

    describeOvertakenCancellation(donation: Donation) {
        const body = `${quoteTitle(donation)} was picked up before your request to cancel was answered. If it shouldn’t be used, call the organization.`;
        return buildMessage(donation, 'plan_changed', 'Too late to cancel', body);
    },

    describePickup(donation: Donation) {
        return buildMessage(donation, 'picked_up', 'Picked up', `${quoteTitle(donation)} is on its way.`);
    },

    describePartialPickup(donation: Donation, unitSystem: UnitSystem) {
        const format = (quantity: number) => formatQuantity(quantity, donation.unit, unitSystem);
        const collected = format(getEffectiveMeasurement(donation).quantity);
        const body = `The driver took ${collected} of ${quoteTitle(donation)}, with ${format(getRemainingQuantity(donation))} remaining.`;
        return buildMessage(donation, 'picked_up', 'Partly picked up', body);
    },

    /** `donations` were delivered together, to one organization. */
    describeDelivery(...donations: [Donation, ...Donation[]]): NotificationContent {
        const {donationId, subject} = summarizeDonations(donations);
        const body = `${getOrganizationName(donations[0])} received ${subject}.`;
        return {donationId, type: 'delivered', title: 'Delivered', body};
    },

    describeTemperature(donation: Donation, flag: NonNullable<Donation['temperatureFlag']>, unitSystem: UnitSystem) {
        const [reading, limit] = [flag.temperatureC, flag.limitC].map(value => formatTemperature(value, unitSystem));
        const body = `${quoteTitle(donation)} measured ${reading}. Your limit for ${STORAGE_LABELS[donation.storage].toLowerCase()} food is ${limit}.`;
        return buildMessage(donation, 'needs_attention', 'Temperature too high', body);
    },

    describeAlert(donation: Donation, alert: TimedAlert) {
        const title = quoteTitle(donation);
        const format = (time: EpochMs) => formatMessageTime(time, donation.timeZone);
        const texts: Record<TimedAlert, [string, string]> = {
            expiring: ['Expiring soon', `${title} is still unclaimed and expires ${formatDeadline(donation)}.`],
            no_driver: ['No driver yet', `${title} needs a driver for pickup by ${format(donation.windowEnd)}.`],
            pickup_overdue: ['Pickup overdue', `The pickup window for ${title} ended ${format(donation.windowEnd)}.`],
            past_best_before: ['Past best before', `${title} was best before ${format(donation.bestBefore)}.`],
        };
        return buildMessage(donation, alert === 'expiring' ? 'expiring' : 'needs_attention', ...texts[alert]);
    },
};

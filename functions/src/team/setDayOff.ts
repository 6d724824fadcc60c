import {addDays, toIsoDate} from '../../../src/domain/routeDates';
import type {IsoDate} from '../../../src/entities/fields';
import {LIMITS} from '../../../src/entities/limits';
import {createInvalidInputError} from '../../../src/entities/OperationError';
import {listActiveDonations} from '../accounts/listActiveDonations';
import {defineOperation, requireOrgId, type OperationContext} from '../core/defineOperation';
import {formatMessageDate} from '../donations/formatMessageTime';
import {notifyStaff} from '../donations/steps/notifyStaff';
import {requireMember} from './membership';
import {teamMessages} from './teamMessages';

function validateNewDayOff(date: IsoDate, today: IsoDate, otherDayCount: number): void {
    if (date < today) {
        throw createInvalidInputError({date: 'That day has already passed.'});
    }
    if (date > addDays(today, LIMITS.dayOffAheadDays)) {
        throw createInvalidInputError({date: 'Choose a day within the next year.'});
    }
    if (otherDayCount >= LIMITS.daysOff) {
        throw createInvalidInputError({date: `You can mark at most ${LIMITS.daysOff} days off.`});
    }
}

async function reportAssignedPickups(context: OperationContext, date: IsoDate): Promise<void> {
    const {user} = context;
    const donations = (await listActiveDonations(context, 'driverId', user.id)).filter(
        ({status, routeDate}) => status === 'assigned' && routeDate === date,
    );
    if (donations.length > 0) {
        await notifyStaff(
            context,
            user.orgId,
            user,
            teamMessages.describeDayOffConflict(formatMessageDate(date), donations),
        );
    }
}

export const setDayOff = defineOperation<'setDayOff'>({
    roles: ['driver'],
    async run(context, {date, isDayOff}) {
        const {collections, documents, now, user} = context;
        const orgId = requireOrgId(user);
        const [member, {timeZone}] = await Promise.all([
            requireMember(context, orgId, user.id),
            documents.getExisting(collections.organizations.doc(orgId)),
        ]);
        const today = toIsoDate(now, timeZone);
        const daysOff = member.daysOff.filter(day => day >= today && day !== date);

        if (isDayOff) {
            validateNewDayOff(date, today, daysOff.length);
            daysOff.push(date);
            if (!member.daysOff.includes(date)) {
                await reportAssignedPickups(context, date);
            }
        }
        documents.set(collections.getMembers(orgId).doc(user.id), {...member, daysOff: daysOff.sort()});
        return null;
    },
});

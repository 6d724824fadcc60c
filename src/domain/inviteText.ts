import {DateTime} from 'luxon';
import type {EpochMs} from '../entities/fields';
import type {Invite} from '../entities/Organization';
import {DEVICE_TIME_ZONE, formatDayAndTime} from './formatTime';

/** "ABCD EFGH" */
export function formatInviteCode({id}: Invite): string {
    return `${id.slice(0, id.length / 2)} ${id.slice(id.length / 2)}`;
}

export function formatInviteExpiry({expiresAt}: Invite, now: EpochMs): string {
    return `Expires ${formatDayAndTime(expiresAt, DEVICE_TIME_ZONE, now)}`;
}

/** The date is absolute, because the recipient can read the message on a later day. */
export function buildInviteMessage(invite: Invite, organizationName: string): string {
    const roleText = invite.role === 'driver' ? 'a driver' : 'a staff member';
    const lastDay = DateTime.fromMillis(invite.expiresAt).toLocaleString({month: 'long', day: 'numeric'});
    return (
        `Join ${organizationName} on Gleanway as ${roleText}. Create an account in the app, choose “Join a team” ` +
        `and enter the code ${formatInviteCode(invite)}. It works once and expires on ${lastDay}.`
    );
}

/** The code in a text from `buildInviteMessage`. Messaging apps copy a whole message more readily than a part. */
export function extractInviteCode(message: string): string | undefined {
    return /enter the code (\w+ \w+)/.exec(message)?.[1];
}

import type {EpochMs} from '../../../../src/entities/fields';
import type {IssueReason} from '../../../../src/entities/Issue';
import type {Measurement} from '../../../../src/entities/Measurement';
import type {Organization} from '../../../../src/entities/Organization';
import type {User} from '../../../../src/entities/User';
import type {RequestContext} from '../../core/defineOperation';

/** What a driver reports about a stop, possibly long after the event. */
export interface StopEntry {
    /** Null when the stop was completed. */
    failureReason: IssueReason | null;
    doneAt: EpochMs;
    note: string;
    photoUrl: string | null;
    measurement: Measurement | null;
}

/** `organization` is that of the route. `user` may since have left it. */
export interface StopEntryContext extends RequestContext {
    user: User;
    organization: Organization;
}

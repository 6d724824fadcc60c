import type {OperationHandler} from '../core/defineOperation';
import {submitStopEntry} from './stopEntries/submitStopEntry';

export const failStop: OperationHandler<'failStop'> = (request, {stop, reason, ...input}) =>
    submitStopEntry(request, {...input, stops: [stop], failureReason: reason, photo: null, measurement: null});

import type {OperationHandler} from '../core/defineOperation';
import {submitStopEntry} from './stopEntries/submitStopEntry';

export const completeStops: OperationHandler<'completeStops'> = (request, input) =>
    submitStopEntry(request, {...input, failureReason: null});

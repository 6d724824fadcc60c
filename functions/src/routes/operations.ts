import type {OperationHandlers} from '../core/defineOperation';
import {assignDriver} from './assignDriver';
import {completeStops} from './completeStops';
import {failStop} from './failStop';
import {handBackPickup} from './handBackPickup';
import {reorderStops} from './reorderStops';
import {resendDriver} from './resendDriver';
import {startRoute} from './startRoute';

export const routeHandlers = {
    assignDriver,
    completeStops,
    failStop,
    handBackPickup,
    reorderStops,
    resendDriver,
    startRoute,
} satisfies Partial<OperationHandlers>;

import {useState} from 'react';
import {buildRoutePlanInput} from '../../domain/buildRoutePlanInput';
import {getRouteStartTime} from '../../domain/routeDates';
import {suggestStopOrder} from '../../domain/routePlanning/suggestStopOrder';
import type {Organization} from '../../entities/Organization';
import type {Route} from '../../entities/Route';
import {useDeferredCalculation} from '../../hooks/useDeferredCalculation';

/** The best order of a planned route. Undefined while the solver runs. */
export function useOrderSuggestion({date, stops}: Route, {address, timeZone}: Organization) {
    // Fixed, so that the order does not change while the user reads it.
    const [openedAt] = useState(Date.now);
    const input = buildRoutePlanInput(stops, address, getRouteStartTime(date, timeZone, openedAt));
    return useDeferredCalculation(suggestStopOrder, input);
}

import {Notice} from '../../components/Notice';
import {Tabs} from '../../components/Tabs';
import {formatCount} from '../../domain/formatQuantity';
import {formatDate} from '../../domain/formatTime';
import {countPendingStops} from '../../domain/routeStops';
import type {IsoDate} from '../../entities/fields';
import type {Route} from '../../entities/Route';

interface RouteDayTabsProps {
    routes: Route[];
    date: IsoDate;
    today: IsoDate;
    onChange: (date: IsoDate) => void;
}

/** Switches between today and the other days that have a route, and points out an unfinished earlier one. */
export function RouteDayTabs({routes, date, today, onChange}: RouteDayTabsProps) {
    const dates = [...new Set([today, ...routes.map(route => route.date)])].sort();
    const overdueDate = dates.find(routeDate => routeDate < today && countPendingStops(routes, routeDate) > 0);

    if (dates.length === 1) {
        return null;
    }
    return (
        <>
            <Tabs
                accessibilityLabel="Route day"
                options={dates.map(value => ({
                    value,
                    label: formatDate(value, today),
                    count: countPendingStops(routes, value) || undefined,
                }))}
                value={date}
                onChange={onChange}
            />
            {overdueDate && (
                <Notice
                    tone="warning"
                    icon="history"
                    message={`An earlier route has ${formatCount(countPendingStops(routes, overdueDate), 'stop')} left. Finish up or report an issue, so your team knows.`}
                    action={
                        overdueDate === date ? undefined : {label: 'Show route', onPress: () => onChange(overdueDate)}
                    }
                />
            )}
        </>
    );
}

import {Avatar} from '../../../components/Avatar';
import {Field} from '../../../components/Field';
import {RadioCardGroup, type RadioCardOption} from '../../../components/RadioCardGroup';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {hasDayOff} from '../../../domain/assignmentDates';
import {formatCount} from '../../../domain/formatQuantity';
import {formatDate} from '../../../domain/formatTime';
import type {IsoDate} from '../../../entities/fields';
import type {Member} from '../../../entities/Organization';
import type {Route} from '../../../entities/Route';

interface DriverFieldProps {
    drivers: Member[];
    routeDates: IsoDate[];
    /** Every driver's routes on `routeDates`, or undefined while they load. */
    routes: Route[] | undefined;
    today: IsoDate;
    currentDriverId: string | undefined;
    value: string | undefined;
    onChange: (driverId: string) => void;
}

function describeStopCount(route: Route | undefined): string {
    if (!route) {
        return 'No stops';
    }
    const pendingCount = route.stops.filter(stop => stop.status === 'pending').length;
    const total = formatCount(route.stops.length, 'stop');
    if (pendingCount === 0) {
        return `${total}, all finished`;
    }
    return pendingCount < route.stops.length ? `${total}, ${pendingCount} to go` : total;
}

export function DriverField({drivers, routeDates, routes, today, currentDriverId, value, onChange}: DriverFieldProps) {
    function describeDay(driver: Member, date: IsoDate): string {
        const route = routes?.find(candidate => candidate.driverId === driver.id && candidate.date === date);
        return `${formatDate(date, today)} · ${routes ? describeStopCount(route) : 'Counting stops…'}`;
    }

    function buildOption(driver: Member): RadioCardOption<string> {
        const isCurrent = driver.id === currentDriverId;
        const isDayOff = hasDayOff(driver, routeDates);
        return {
            value: driver.id,
            label: driver.displayName,
            description: routeDates.map(date => describeDay(driver, date)).join('\n'),
            leading: <Avatar name={driver.displayName} />,
            detail: (isCurrent || isDayOff) && (
                <Row gap="xs" shouldWrap>
                    {isCurrent && <Tag label="Current driver" tone="violet" />}
                    {isDayOff && <Tag label="Day off" tone="warning" icon="calendar-remove-outline" />}
                </Row>
            ),
        };
    }

    const availableFirst = [...drivers].sort(
        (first, second) => Number(hasDayOff(first, routeDates)) - Number(hasDayOff(second, routeDates)),
    );

    return (
        <Field label="Who picks it up?">
            <RadioCardGroup
                accessibilityLabel="Driver"
                options={availableFirst.map(buildOption)}
                value={value}
                onChange={onChange}
            />
        </Field>
    );
}

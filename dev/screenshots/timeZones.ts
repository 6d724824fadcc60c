import {DateTime} from 'luxon';
import type {Coordinates} from '../../src/entities/Address';

const TARGET_HOUR = 14;

/** For each time zone, the southwest corner of a town grid that lies entirely in it. */
export const GRID_ORIGINS_BY_TIME_ZONE: Record<string, Coordinates> = {
    'America/Los_Angeles': {lat: 35, lng: -119.5},
    'America/New_York': {lat: 32.5, lng: -84.5},
    'Africa/Algiers': {lat: 25, lng: 0},
    'Africa/Cairo': {lat: 23, lng: 27},
    'Asia/Kolkata': {lat: 18, lng: 75.5},
    'Asia/Shanghai': {lat: 27, lng: 110},
    'Australia/Brisbane': {lat: -28, lng: 143},
};

/** The zone whose clock is nearest to the early afternoon, so that pickup windows are plausible at any hour. */
function findAfternoonTimeZone(): string {
    const getHourOffset = (zone: string) => Math.abs(DateTime.now().setZone(zone).hour - TARGET_HOUR);
    return Object.keys(GRID_ORIGINS_BY_TIME_ZONE).reduce((nearestZone, zone) =>
        getHourOffset(zone) < getHourOffset(nearestZone) ? zone : nearestZone,
    );
}

/** The zone of the browser and of every town. */
export const TIME_ZONE = findAfternoonTimeZone();

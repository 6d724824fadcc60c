import {createTown} from '../../test/acceptance/createTown';
import {test as base} from '../../test/acceptance/fixtures';
import {GRID_ORIGINS_BY_TIME_ZONE, TIME_ZONE} from './timeZones';

export const test = base.extend({
    town: async ({timezoneId}, provide) =>
        provide(await createTown(GRID_ORIGINS_BY_TIME_ZONE[timezoneId ?? TIME_ZONE])),
});

import type {Clock} from './Dependencies';

export const systemClock: Clock = {getTime: () => Date.now()};

import type {Adapters} from '../adapters/Adapters';
import {useServices} from './useServices';

export function useAdapters(): Adapters {
    return useServices().adapters;
}

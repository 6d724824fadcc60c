import {useStore} from 'zustand';
import {selectIsOffline} from '../stores/createConnectionStore';
import {useServices} from './useServices';

export function useIsOffline(): boolean {
    return useStore(useServices().connection, selectIsOffline);
}

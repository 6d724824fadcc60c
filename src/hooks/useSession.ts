import {useStore} from 'zustand';
import type {Session} from '../stores/createSessionStore';
import {useServices} from './useServices';

export function useSession(): Session {
    return useStore(useServices().session);
}

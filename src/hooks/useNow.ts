import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {EpochMs} from '../entities/fields';

const TICK_INTERVAL_MS = 15_000;

/** The current time, updated often enough for countdowns in minutes and for showing Expired from the clock. */
export function useNow(): EpochMs {
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        const updateNow = () => setNow(Date.now());
        const timer = setInterval(updateNow, TICK_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', updateNow);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);

    return now;
}

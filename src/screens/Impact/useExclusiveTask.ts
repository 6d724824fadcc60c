import {useEffect, useRef, useState} from 'react';

/** Runs one task at a time, so a double tap opens one share sheet. The signal aborts on `cancel` and on unmount. */
export function useExclusiveTask() {
    const controllerRef = useRef<AbortController | null>(null);
    const [isRunning, setIsRunning] = useState(false);

    useEffect(() => () => controllerRef.current?.abort(), []);

    function cancel() {
        controllerRef.current?.abort();
        controllerRef.current = null;
        setIsRunning(false);
    }

    /** `onError` is not called for a task that was aborted. */
    async function run(task: (signal: AbortSignal) => Promise<void>, onError: () => void): Promise<void> {
        if (controllerRef.current) {
            return;
        }
        const {signal} = (controllerRef.current = new AbortController());
        setIsRunning(true);
        try {
            await task(signal);
        } catch (error) {
            if (!signal.aborted) {
                console.warn(`Task failed: error=${String(error)}`);
                onError();
            }
        }
        if (!signal.aborted) {
            controllerRef.current = null;
            setIsRunning(false);
        }
    }

    return {run, cancel, isRunning};
}

import {useEffect, type PropsWithChildren} from 'react';
import {ScreenContext, type ScreenController} from './ScreenContext';

interface Props extends PropsWithChildren {
    controller: ScreenController;
    /** Returns the function to call on unmount. */
    onMount: () => () => void;
}

export function ScreenRoot({controller, onMount, children}: Props) {
    useEffect(() => onMount(), [onMount]);

    return <ScreenContext value={controller}>{children}</ScreenContext>;
}

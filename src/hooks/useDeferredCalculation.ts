import isDeepEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';

/**
 * Calls `calculate` after the render, so that a busy state is on screen while it blocks the JavaScript thread. The
 * result is undefined until it matches `input`, which is compared by value. `calculate` must keep its identity.
 */
export function useDeferredCalculation<Input, Result>(
    calculate: (input: Input) => Result,
    input: Input | undefined,
): Result | undefined {
    const [calculation, setCalculation] = useState<{input: Input | undefined; result?: Result}>({input});
    const isCurrent = isDeepEqual(calculation.input, input);
    if (!isCurrent) {
        setCalculation({input});
    }

    const currentInput = calculation.input;
    useEffect(() => {
        if (currentInput === undefined) {
            return;
        }
        const timer = setTimeout(() => {
            const result = calculate(currentInput);
            setCalculation(latest => (latest.input === currentInput ? {input: currentInput, result} : latest));
        });
        return () => clearTimeout(timer);
    }, [calculate, currentInput]);

    return isCurrent ? calculation.result : undefined;
}

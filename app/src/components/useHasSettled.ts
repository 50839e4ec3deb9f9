import {useEffect, useState} from 'react';

const SETTLING_MS = 500;

/** A button that has just come under the finger must not take a tap that was meant for what was there before. */
export function useHasSettled(position = 0): boolean {
    const [settledAt, setSettledAt] = useState<number>();
    useEffect(() => {
        const timer = setTimeout(() => setSettledAt(position), SETTLING_MS);
        return () => clearTimeout(timer);
    }, [position]);
    return settledAt === position;
}

import {useEffect} from 'react';

export function useKeepAwake(): void {
    useEffect(() => {
        let lock: Promise<WakeLockSentinel | void> | undefined;
        // Refused on a hidden page or a low battery, and missing without HTTPS: the screen then sleeps as usual.
        const request = () => (lock = navigator.wakeLock?.request().catch(() => {}));
        request();
        // The browser drops the lock whenever the page is hidden.
        document.addEventListener('visibilitychange', request);
        return () => {
            document.removeEventListener('visibilitychange', request);
            void lock?.then(held => held?.release());
        };
    }, []);
}

/** Every instant in the server, in milliseconds since 1970, comes from here. SQL never asks the time. */
export interface Clock {
    now(): number;
}

export function clockRunningFrom(start: number | undefined): Clock {
    const shift = start === undefined ? 0 : start - Date.now();
    return {now: () => Date.now() + shift};
}

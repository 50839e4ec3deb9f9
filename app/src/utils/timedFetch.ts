import {SERVER_URL} from './serverUrl';

export type Exchange = {status: number; text: string} | 'timeout' | 'unreachable';

/** One call to the server. The limit covers the body too, as a reply can stall after its headers. */
export async function timedFetch(path: string, init: RequestInit, limitMs: number): Promise<Exchange> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), limitMs);
    try {
        const response = await fetch(SERVER_URL + path, {...init, signal: controller.signal});
        return {status: response.status, text: await response.text()};
    } catch {
        return controller.signal.aborted ? 'timeout' : 'unreachable';
    } finally {
        clearTimeout(timer);
    }
}

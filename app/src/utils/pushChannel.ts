import {LIVE_HEARTBEAT_MS, type LiveHello, type LiveMessage, liveMessage} from '@click-collect/core/entities/live';
import {SECOND} from '@click-collect/core/rules/durations';
import {v4 as uuid} from 'uuid';
import {SERVER_URL} from './serverUrl';

export interface PushChannel {
    /** Gives no token when push is refused. */
    register(): Promise<string | null>;
    /** Listens until the returned function is called. */
    onMessage(handler: (message: LiveMessage) => void): () => void;
}

const SILENCE_LIMIT_MS = 2.5 * LIVE_HEARTBEAT_MS;
const LONGEST_PAUSE_MS = 30 * SECOND;

/** The channel that needs no vendor: a WebSocket to our own server, for as long as the app runs. */
export function socketPushChannel(token: string): PushChannel {
    const hello: LiveHello = {token, push_token: uuid()};
    return {
        register: async () => hello.push_token,
        onMessage(handler) {
            let socket: WebSocket;
            let timer: ReturnType<typeof setTimeout>;
            let failures = 0;

            function hangUp(): void {
                clearTimeout(timer);
                // Android ignores the closing of a socket that is still connecting, which then opens.
                socket.onopen = socket.onclose = socket.onmessage = null;
                socket.close();
            }
            function redial(): void {
                hangUp();
                // Jittered, so that devices do not all return at once after an outage.
                timer = setTimeout(dial, Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE_MS) * (0.5 + Math.random()));
            }
            function expectMessage(): void {
                clearTimeout(timer);
                timer = setTimeout(redial, SILENCE_LIMIT_MS);
            }
            function dial(): void {
                socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/live`);
                socket.onopen = () => socket.send(JSON.stringify(hello));
                socket.onclose = redial;
                socket.onmessage = ({data}) => {
                    failures = 0;
                    expectMessage();
                    const message = liveMessage.safeParse(JSON.parse(data));
                    if (message.success) {
                        handler(message.data);
                    }
                };
                expectMessage();
            }

            dial();
            return hangUp;
        },
    };
}

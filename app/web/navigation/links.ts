import type {LinkingConfig} from 'react-native-navigation';
import {useNavigation} from './state';

function paramsOf(pattern: string, path: string): Record<string, string> | undefined {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    return match ? {...match.groups} : undefined;
}

/** `/#magic-link=TOKEN` stands for the phone's link `clickcollect://magic-link/TOKEN`. */
export function setLinking({prefixes, config, onLink}: LinkingConfig): void {
    function deliver() {
        if (!location.hash || useNavigation.getState().layers.length === 0) {
            return;
        }
        const path = location.hash.slice(1).replace('=', '/');
        history.replaceState(history.state, '', location.pathname);
        for (const [screen, route] of Object.entries(config.screens)) {
            const params = paramsOf(typeof route === 'string' ? route : (route.path ?? ''), path);
            if (params) {
                onLink?.({url: prefixes[0] + path, path: [{screen, params}], queryParams: {}});
            }
        }
    }
    addEventListener('hashchange', deliver);
    // As on a phone, a link waits for the first root.
    useNavigation.subscribe(() => queueMicrotask(deliver));
    deliver();
}

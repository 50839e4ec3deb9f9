import type {ComponentProvider} from 'react-native';
import type {NavigationComponentListener} from 'react-native-navigation';
import {createRoot} from 'react-dom/client';
import {followBrowserBack} from './browserBack';
import {commands} from './commands';
import {Layers} from './Layers';
import {setLinking} from './links';
import {listeners, registry} from './state';
import './navigation.css';

const events = {
    registerAppLaunchedListener(onLaunch: () => void) {
        createRoot(document.getElementById('app')!).render(<Layers />);
        followBrowserBack();
        queueMicrotask(onLaunch);
    },
    registerComponentListener(listener: NavigationComponentListener, componentId: string) {
        const entry = {listener, componentId};
        listeners.add(entry);
        return {remove: () => void listeners.delete(entry)};
    },
};

export const OptionsModalPresentationStyle = {overCurrentContext: 'overCurrentContext'};

export const Navigation = {
    ...commands,
    setLinking,
    events: () => events,
    registerComponent(name: string, provider: ComponentProvider, concreteProvider = provider) {
        registry.set(name, () => ({Component: provider(), options: Reflect.get(concreteProvider(), 'options')}));
    },
};

import {fireEvent, isHiddenFromAccessibility, screen} from '@testing-library/react-native/pure';
import {setImmediate as nextTurn, setTimeout as sleep} from 'node:timers/promises';
import type {ReactTestInstance as Element} from 'react-test-renderer';
import {popVisibleScreen} from './navigation';

/** A string is a whole text or label; a pattern may match part of one. */
type Name = string | RegExp;

/** Among several of a name, `near` picks the one closest to that text. */
type Where = {near?: Name};

const ATTEMPTS = 400;
const RETRY_MS = 25;

export async function settle() {
    for (let turn = 0; turn < 3; turn++) {
        await nextTurn();
    }
}

/** Tries until the check passes, for 10 seconds at least. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
    const caller = new Error();
    for (let attempt = 1; ; attempt++) {
        try {
            return await check();
        } catch (error) {
            if (attempt === ATTEMPTS) {
                throw Object.assign(caller, {message: error.message});
            }
            await sleep(RETRY_MS);
        }
    }
}

const textOf = (node: Element | string): string =>
    typeof node === 'string' ? node : node.children.map(textOf).join('');
const labelOf = ({props}: Element): string | undefined => props['aria-label'] ?? props.accessibilityLabel;
const plain = (text: string) => text.replace(/\s+/g, ' ').trim();
const lineage = (element: Element | null): Element[] => (element ? [element, ...lineage(element.parent)] : []);
const hostsIn = (root: Element) => root.findAll(({type}) => typeof type === 'string');

/** What the user has in front of them: the overlays, then the visible screen with its bars. */
function visible(): Element[] {
    const roots = ['VISIBLE_OVERLAY_TEST_ID', 'VISIBLE_SCREEN_TEST_ID'].flatMap(id => screen.queryAllByTestId(id));
    return roots.flatMap(hostsIn);
}

function wordsOf(element: Element): string[] {
    const words = [labelOf(element), element.type === 'Text' && textOf(element)];
    return words.filter(Boolean).map(plain).filter(Boolean);
}

const isNamed = (element: Element, name: Name) =>
    wordsOf(element).some(words => (typeof name === 'string' ? words === plain(name) : name.test(words)));

/** Every text and label on view, in order. Icon glyphs are left out. */
export function texts(): string[] {
    return visible()
        .flatMap(wordsOf)
        .filter(words => !/^\p{Private_Use}$/u.test(words));
}

function fail(problem: string): never {
    throw new Error(`${problem}. On the screen:\n${texts().join(' | ')}`);
}

function pick(candidates: Element[], what: string, {near}: Where = {}): Element {
    if (near) {
        const anchor = visible().find(element => isNamed(element, near)) ?? fail(`No ${near}`);
        const lines = candidates.map(lineage);
        const shared = lineage(anchor).find(ancestor => lines.some(line => line.includes(ancestor)));
        candidates = candidates.filter((_, index) => lines[index].includes(shared));
    }
    return candidates[0] ?? fail(`No ${what}`);
}

const named = (name: Name) => visible().filter(element => isNamed(element, name));

const isSwitch = ({type}: Element) => type === 'RCTSwitch';
const isControl = (element: Element) =>
    typeof element.type === 'string' && (isSwitch(element) || element.props.onClick || element.props.onPress);

/** The button, row, tab or switch of that name as it is now: `expect(control('Pay')).toBeDisabled()`. */
export function control(name: Name, where?: Where): Element {
    const controls = named(name).flatMap(element => lineage(element).find(isControl) ?? []);
    return pick(
        controls.filter(element => !isHiddenFromAccessibility(element)),
        `control ${name}`,
        where,
    );
}

/** The text field of that label as it is now: `expect(field('E-mail')).toHaveDisplayValue('')`. */
export function field(label: Name, where?: Where): Element {
    return pick(
        named(label).filter(({type}) => type === 'TextInput'),
        `field ${label}`,
        where,
    );
}

export const see = (name: Name) => eventually(() => pick(named(name), `text ${name}`));

/** Waits until the text is not on view. */
export const seeNo = (name: Name) => eventually(() => void (named(name).length > 0 && fail(`Still showing ${name}`)));

/** Waits for the control to be there and enabled. */
export async function tap(name: Name, where?: Where) {
    const target = await eventually(() => {
        const found = control(name, where);
        const {disabled, accessibilityState, 'aria-disabled': ariaDisabled} = found.props;
        return disabled || ariaDisabled || accessibilityState?.disabled ? fail(`${name} is disabled`) : found;
    });
    fireEvent(target, ...(isSwitch(target) ? ['valueChange', !target.props.value] : ['press']));
    await settle();
}

async function onField(label: Name, where: Where, event: string, ...details: unknown[]) {
    fireEvent(await eventually(() => field(label, where)), event, ...details);
    await settle();
}

export const fill = (label: Name, text: string, where?: Where) => onField(label, where, 'changeText', text);

export const pressReturn = (label: Name) => onField(label, {}, 'submitEditing');

export async function pullToRefresh() {
    const list = await eventually(() => visible().find(({props}) => props.refreshControl) ?? fail('No list to pull'));
    list.props.refreshControl.props.onRefresh();
    await settle();
}

export function goBack() {
    popVisibleScreen();
    return settle();
}

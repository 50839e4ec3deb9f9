import {canApply, isOpen, TRANSITIONS} from '../src/rules/orderStates';
import {ticketFromQr, ticketToQr} from '../src/rules/pickupCode';

test('nothing leads out of a closed order', () => {
    expect(Object.values(TRANSITIONS).flatMap(({from}) => from.filter(status => !isOpen(status)))).toEqual([]);
});

test('staff can mark a no-show from 60 minutes after the pickup time', () => {
    expect(canApply('noShow', 'ready', 3_599_999)).toBe(false);
    expect(canApply('noShow', 'ready', 3_600_000)).toBe(true);
    expect(canApply('noShow', 'preparing', 3_600_000)).toBe(false);
});

test('our QR code reads back, and no other does', () => {
    const ticket = {orderId: '0194b1f0-7c1e-7a3b-9d2f-1a2b3c4d5e6f', code: 'K7M2'};
    expect(ticketFromQr(ticketToQr(ticket))).toEqual(ticket);
    expect(ticketFromQr('https://example.com/menu')).toBeNull();
    expect(ticketFromQr(`${ticketToQr(ticket)}/../x`)).toBeNull();
});

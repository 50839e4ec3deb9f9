/** No 0, 1, I, L or O, which are mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 4;

export interface PickupTicket {
    orderId: string;
    code: string;
}

const QR_TEXT = new RegExp(`^clickcollect:order:([0-9a-f-]{36}):([${CODE_ALPHABET}]{${CODE_LENGTH}})$`);

export function ticketToQr({orderId, code}: PickupTicket): string {
    return `clickcollect:order:${orderId}:${code}`;
}

/** Null for a QR code that is not ours. */
export function ticketFromQr(text: string): PickupTicket | null {
    const [, orderId, code] = QR_TEXT.exec(text) ?? [];
    return orderId && code ? {orderId, code} : null;
}

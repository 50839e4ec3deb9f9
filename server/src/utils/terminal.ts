/** Users' text on one line, without the characters that would move the cursor or reorder what follows. */
export function printable(text: string): string {
    return text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' ');
}

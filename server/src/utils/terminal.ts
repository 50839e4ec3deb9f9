/** Users' text on one line, without the characters that would move the cursor or reorder what follows. */
export function printable(text: string): string {
    return text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' ');
}

/** Rows of users' text, in aligned columns. */
export function tableLines(rows: string[][]): string {
    const cells = rows.map(row => row.map(printable));
    const widths = (cells[0] ?? []).map((_, at) => cells.reduce((widest, row) => Math.max(widest, row[at]!.length), 0));
    return cells
        .map(row =>
            row
                .map((cell, at) => cell.padEnd(widths[at]!))
                .join('  ')
                .trimEnd(),
        )
        .join('\n');
}

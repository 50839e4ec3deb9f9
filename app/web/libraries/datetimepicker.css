.time-picker {
    align-self: center;
    min-height: 44px;
    padding: 0 12px;
    border: 1px solid var(--muted);
    border-radius: 8px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
}

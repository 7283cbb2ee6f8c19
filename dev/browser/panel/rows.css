.card {
  overflow: clip;
  border-radius: 16px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 38px;
  padding: 4px 14px;
  outline-offset: -2px;

  & + & {
    border-top: 1px solid var(--line);
  }

  &:is(button, label):hover {
    background: var(--inset);
  }

  > span {
    flex: 1;
    overflow-wrap: anywhere;
  }

  > .glyph {
    color: var(--muted);
  }
}

.choices {
  display: flex;
  border-radius: 14px;
  background: var(--inset);

  button {
    width: 72px;
    height: 28px;
    border-radius: 14px;
    font: 12px Manrope-Bold;
    text-align: center;
  }

  [aria-pressed='true'] {
    background: var(--accent);
    color: var(--black);
  }
}

[role='switch'] {
  width: 40px;
  height: 24px;
  padding: 4px;
  border-radius: 12px;
  background: var(--line);
  appearance: none;

  &::before {
    content: '';
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: var(--muted);
    transition: translate 0.15s;
  }

  &:checked {
    background: var(--accent);
  }

  &:checked::before {
    background: var(--black);
    translate: 16px;
  }
}

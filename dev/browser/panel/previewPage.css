* {
  box-sizing: border-box;
  margin: 0;
}

.preview {
  display: grid;
  grid-template-columns: 1fr 360px;
  height: 100vh;
  background: var(--line);
  color: var(--ink);
  font: 14px/19px Manrope-SemiBold;

  @media (width < 760px) {
    grid-template: 100vh auto / 1fr;
    height: auto;
  }
}

.panel {
  padding: 16px 20px;
  overflow-y: auto;
  background: var(--canvas);
}

h1 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 20px Manrope-ExtraBold;

  small {
    margin-left: auto;
  }
}

h2 {
  margin: 16px 4px 6px;
  color: var(--muted);
  font: 12px Manrope-Bold;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

b {
  font-family: Manrope-ExtraBold;
  font-weight: normal;
}

small {
  display: block;
  color: var(--muted);
  font: 12px/16px Manrope-Medium;
}

code {
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--inset);
  font:
    13px ui-monospace,
    monospace;
  user-select: all;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
}

button,
label,
input {
  cursor: pointer;
}

.hint {
  padding: 10px 14px;
  background: var(--attention-tint);
  font: 13px/18px Manrope-Medium;
}

.link {
  margin-right: 16px;
  padding: 4px 0;
  color: var(--attention);
  font-family: Manrope-Bold;
}

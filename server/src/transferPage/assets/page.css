@font-face {
  font-family: Manrope;
  font-weight: 500;
  src: url('../fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('../fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  src: url('../fonts/Manrope-ExtraBold.ttf');
}

/* The colour tokens of the app. */
:root {
  color-scheme: light dark;
  --accent: #f7c645;
  --surface: #fff;
  --canvas: #f5f6f7;
  --inset: #ebedf0;
  --line: #dfe2e6;
  --ink: #000;
  --muted: #56637a;
  --attention: #846000;
  --attention-tint: #fdf3d8;
  --danger: #be1818;
  --info: #0061a7;
  --info-tint: #e7f0f9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #0d0d0d;
    --canvas: #161616;
    --inset: #1f2329;
    --line: #2b3036;
    --ink: #fff;
    --muted: #98a1b0;
    --attention: #f9d16c;
    --attention-tint: #3f2f03;
    --danger: #ee9d9d;
    --info: #91c2e4;
    --info-tint: #102c3f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible,
.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--canvas);
  color: var(--ink);
  font:
    500 14px/20px Manrope,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 0 max(16px, 50% - 244px);
  background: var(--surface);
}

header strong {
  flex: 1;
  font-size: 18px;
  font-weight: 800;
}

header a {
  padding: 12px 0 12px 12px;
  color: var(--attention);
  font-weight: 700;
}

main {
  flex: 1;
  width: 100%;
  max-width: 520px;
  margin: 0 auto;
  padding: 32px 16px 16px;
}

footer {
  padding: 16px;
  text-align: center;
}

section {
  display: grid;
  gap: 12px;
}

h1 {
  font-size: clamp(24px, 7vw, 32px);
  font-weight: 800;
  line-height: 1.2;
}

h1:focus-visible {
  outline: none;
}

small {
  display: block;
  color: var(--muted);
  font-size: 12px;
}

label {
  display: block;
  margin-bottom: 8px;
  font-weight: 700;
}

input[type='text'],
button {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 16px;
}

input[aria-invalid='true'],
.drop-zone:has([aria-invalid='true']) {
  border-color: var(--danger);
}

button {
  position: relative;
  border-color: var(--line);
  font-weight: 800;
  cursor: pointer;
}

button:hover,
.drop-zone:hover {
  filter: brightness(0.96);
}

button:active {
  opacity: 0.7;
}

button.primary {
  border: 0;
  background: var(--accent);
  color: #000;
}

button.primary:disabled {
  color: transparent;
}

button.primary:disabled::after {
  content: '';
  position: absolute;
  inset: 0;
  width: 18px;
  height: 18px;
  margin: auto;
  border: 3px solid #000;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

ol {
  display: grid;
  gap: 12px;
  padding: 20px 0 0;
  border-top: 1px solid var(--line);
  counter-reset: step;
}

li {
  display: flex;
  align-items: center;
  gap: 12px;
  counter-increment: step;
}

li::before {
  content: counter(step);
  flex: 0 0 28px;
  border-radius: 50%;
  background: var(--inset);
  font-weight: 800;
  line-height: 28px;
  text-align: center;
}

.lead {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 16px;
  line-height: 24px;
}

.card {
  display: grid;
  gap: 20px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
}

.drop-zone {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border: 1px dashed var(--muted);
  border-radius: 12px;
  background: var(--surface);
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

#file-name:empty::before {
  content: attr(data-prompt);
}

.error {
  margin-top: 8px;
  color: var(--danger);
  font-weight: 700;
}

.callout {
  padding: 12px 16px;
  border-radius: 16px;
}

.info {
  background: var(--info-tint);
  color: var(--info);
}

.attention {
  background: var(--attention-tint);
  color: var(--attention);
}

.code {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
}

.code canvas {
  width: 100%;
  max-width: 320px;
  border-radius: 12px;
}

.badge {
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--inset);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

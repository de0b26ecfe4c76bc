/* The app's theme and controls, for the pages that the server renders. */

@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url("fonts/Inter-Regular.woff2"); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url("fonts/Inter-SemiBold.woff2"); }
@font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url("fonts/Inter-Bold.woff2"); }

:root {
  color-scheme: light dark;
  --primary: #2563eb;
  --destructive: #b91c1c;
  --on-primary: #fff;
  --link: #2563eb;
  --page: #f3f4f6;
  --card: #fff;
  --input: #f3f4f6;
  --border: #e5e7eb;
  --text: #111827;
  --text-secondary: #5b6472;
  --info: #1d4ed8;
  --info-fill: #eff6ff;
  --warning: #b45309;
  --warning-fill: #fff7e6;
  --success: #047857;
  --success-fill: #e7f8f1;
  --danger: #b91c1c;
  --danger-fill: #fef2f2;
  --neutral: #4b5563;
  --neutral-fill: #eef0f3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --link: #7db0ff;
    --page: #0b1120;
    --card: #162032;
    --input: #202c41;
    --border: #263247;
    --text: #f3f4f6;
    --text-secondary: #9ca8ba;
    --info: #93c5fd;
    --info-fill: #172b4f;
    --warning: #fcd34d;
    --warning-fill: #3a2c10;
    --success: #6ee7b7;
    --success-fill: #0f3329;
    --danger: #fca5a5;
    --danger-fill: #3f1a1e;
    --neutral: #cbd5e1;
    --neutral-fill: #263247;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  background: var(--page);
  color: var(--text);
  font: 0.9375rem/1.4 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 { font-size: 1.625rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { font-size: 1rem; font-weight: 600; }
strong { font-weight: 600; }
a { color: var(--link); text-decoration: none; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }

.secondary { color: var(--text-secondary); }
.small { font-size: 0.8125rem; }
.icon { flex: none; width: 20px; height: 20px; fill: currentColor; }

.tone-info { color: var(--info); background: var(--info-fill); }
.tone-warning { color: var(--warning); background: var(--warning-fill); }
.tone-success { color: var(--success); background: var(--success-fill); }
.tone-danger { color: var(--danger); background: var(--danger-fill); }
.tone-neutral { color: var(--neutral); background: var(--neutral-fill); }

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}

.status-icon { display: grid; place-items: center; width: 72px; height: 72px; border-radius: 50%; }
.status-icon .icon { width: 36px; height: 36px; }

/* Forms */

.form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.form > .button { margin-top: 8px; }
.form-link { justify-self: end; margin: -12px 0; padding: 13px 0; font-size: 0.8125rem; font-weight: 600; }
.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 6px; }
.field > label { color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; }
.field-error { color: var(--danger); font-size: 0.8125rem; }

.input::placeholder { color: var(--text-secondary); }
.input {
  width: 100%;
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--input);
  color: inherit;
  font: inherit;
  /* iOS zooms into a focused input with smaller text. */
  font-size: 1rem;
}

.input:focus-visible { outline-offset: -1px; }
.input[readonly] { border-color: var(--border); background: none; color: var(--text-secondary); }
.input[aria-invalid] { border-color: var(--danger); }
.field > .checkbox { display: flex; align-items: center; gap: 10px; color: var(--text); font-size: inherit; }

.checkbox input {
  appearance: none;
  flex: none;
  width: 20px;
  height: 20px;
  border: 1px solid var(--text-secondary);
  border-radius: 6px;
  background: var(--input);
}

.checkbox input:checked { border-color: var(--primary); background: var(--primary) url("check.svg"); }

@media (forced-colors: active) {
  .checkbox input { appearance: auto; }
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 50px;
  padding: 0 24px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  cursor: pointer;
}

.button:hover { filter: brightness(0.95); }
.button:active { transform: scale(0.98); }
.button.destructive { background: var(--destructive); }
.button.outline { border-color: var(--border); background: var(--card); color: var(--link); }

/* A page with one card. On a phone the card is the whole page, as in the app. */

.card-page { display: grid; place-items: center; min-height: 100dvh; padding: 24px; }

.card-page main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  width: 100%;
  max-width: 440px;
  padding: 36px;
  border-radius: 24px;
  background: var(--card);
}

.card-page header { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; }
.card-page footer { text-align: center; }

@media (max-width: 520px) {
  .card-page { align-items: start; background: var(--card); }
  .card-page main { padding: 24px 0 0; }
}

:root {
  --background: #f4f5f7;
  --surface: #ffffff;
  --outline: #828a9b;
  --outline-variant: #e4e7ec;
  --on-surface: #101828;
  --on-surface-variant: #475467;
  --primary: #3538cd;
  --link: #3538cd;
  --error: #b42318;
  --success: #067647;
  --success-container: #ecfdf3;
  --warning: #b54708;
  --warning-container: #fffaeb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c111d;
    --surface: #161b26;
    --outline: #6b7385;
    --outline-variant: #262d3b;
    --on-surface: #f5f5f6;
    --on-surface-variant: #c0c5cf;
    --primary: #444ce7;
    --link: #a4bcfd;
    --error: #fda29b;
    --success: #75e0a7;
    --success-container: #0b2a1d;
    --warning: #fec84b;
    --warning-container: #33240a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  min-height: 100vh;
  background: var(--surface);
  color: var(--on-surface);
  font:
    0.9375rem/1.4 Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  width: 100%;
  max-width: 28rem;
  margin: auto;
  padding: 32px 24px 64px;
}

@media (min-width: 600px) {
  body {
    padding: 32px;
    background: var(--background);
  }

  main {
    padding: 40px;
    border: 1px solid var(--outline-variant);
    border-radius: 16px;
    background: var(--surface);
  }
}

header {
  margin-bottom: 28px;
  color: var(--on-surface-variant);
  text-align: center;
}

h1 {
  margin: 12px 0 6px;
  color: var(--on-surface);
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.field {
  margin-bottom: 16px;
}

label {
  display: block;
  margin-bottom: 6px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border-radius: 10px;
  font: inherit;
  /* Safari on iOS zooms into a field whose text is smaller. */
  font-size: 1rem;
}

input {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
}

input[readonly] {
  border-color: var(--outline-variant);
  background: var(--background);
  color: var(--on-surface-variant);
  text-overflow: ellipsis;
}

input[aria-invalid='true'] {
  border: 2px solid var(--error);
}

.message {
  margin-top: 6px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}

input[aria-invalid='true'] + .message {
  color: var(--error);
  font-weight: 500;
}

button {
  margin-top: 8px;
  border: 0;
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.85;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.alert {
  display: flex;
  gap: 10px;
  padding: 14px;
  border-radius: 10px;
  font-size: 0.875rem;
}

.alert h2 {
  margin-bottom: 2px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.alert svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.success {
  background: var(--success-container);
  color: var(--success);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.footnote {
  margin-top: 24px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  text-align: center;
}

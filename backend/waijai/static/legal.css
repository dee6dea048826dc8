:root {
  color-scheme: light dark;
  --background: #fbf7f4;
  --surface: #ffffff;
  --border: #e7dcd7;
  --control-border: #94868a;
  --text: #2b2224;
  --text-muted: #66585b;
  --primary: #83384a;
  --on-primary: #ffffff;
  --danger: #b9212b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1413;
    --surface: #261e1c;
    --border: #433633;
    --control-border: #8c7b77;
    --text: #f7eeea;
    --text-muted: #cdbdb8;
    --primary: #f0aab6;
    --on-primary: #3a1420;
    --danger: #ff9f9c;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 0;
  font-size: 1.375rem;
  font-weight: 700;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  margin: 28px 0 4px;
  font-size: 1.125rem;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 6px;
}

a {
  color: var(--primary);
}

.card {
  margin: 24px 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

label {
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border-radius: 12px;
  font: inherit;
}

input {
  margin: 6px 0 12px;
  border: 1px solid var(--control-border);
  background: var(--surface);
  color: inherit;
}

button,
.button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

.button {
  display: block;
  padding: 12px 14px;
  border-radius: 12px;
  text-align: center;
  text-decoration: none;
}

button.danger {
  background: var(--danger);
}

.error {
  margin: 0 0 12px;
  color: var(--danger);
}

footer {
  margin-top: 32px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
  font-size: 0.875rem;
}

nav a {
  display: inline-block;
  padding: 12px 16px 12px 0;
}

.translation-notice {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-muted);
  font-size: 0.875rem;
}

/* Stacked marks need taller lines. */
:is(body, h1):is(:lang(th), :lang(lo), :lang(my)) {
  line-height: 1.85;
}

:root {
  color-scheme: light dark;
  --background: #f3f6fb;
  --card: #ffffff;
  --text: #1f2733;
  --secondary: #5a6577;
  --border: #dfe5ee;
  --accent: #1b4fc4;
  --on-accent: #ffffff;
  --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #171b21;
    --card: #232932;
    --text: #dfe3ea;
    --secondary: #a3adbc;
    --border: #39414d;
    --accent: #8fb2ff;
    --on-accent: #10192b;
    --danger: #ff9d94;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form,
section {
  display: grid;
  gap: 12px;
}
main {
  max-width: 440px;
  margin: auto;
  padding: 32px 24px;
}
h1 {
  font-size: 1.6rem;
  font-weight: 500;
  line-height: 1.25;
}
p {
  color: var(--secondary);
}
strong {
  color: var(--text);
}
label {
  margin: 12px 0 -6px;
  font-size: 0.875rem;
  font-weight: 600;
}
input,
button,
a {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid transparent;
  border-radius: 8px;
  font: inherit;
}
input {
  border-color: var(--secondary);
  background: var(--card);
  color: inherit;
}
input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
button,
a {
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button {
  border-color: var(--border);
  background: var(--card);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
input:focus-visible {
  outline-offset: -1px;
}
a:active,
button:active,
button:disabled {
  opacity: 0.65;
}

.brand {
  color: var(--accent);
  font:
    600 2.5rem Literata,
    ui-serif,
    Georgia,
    serif;
}
.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
#code {
  font-size: 1.6rem;
  letter-spacing: 0.2em;
  text-align: center;
}
#problem {
  color: var(--danger);
  font-size: 0.875rem;
}

/* Keeps the field and its error above the keyboard. */
@media (max-height: 600px) {
  main {
    padding-top: 12px;
  }
  .brand {
    font-size: 1.5rem;
  }
}

/* Both fonts are under the SIL Open Font License; see the *-license.txt files. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('inter-latin.woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Bagel Fat One';
  src: url('bagel-fat-one-latin.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f8f2eb;
  --border: #ebe1d6;
  --text-primary: #261a14;
  --text-secondary: #6e5f55;
  --primary: #bd3f17;
  --on-primary: #ffffff;
  --primary-container: #ffeee4;
  --success: #2a7447;
  --error: #b42318;
  --display-font: 'Bagel Fat One', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #17120f;
    --surface: #261e19;
    --border: #3a2f27;
    --text-primary: #fbf4ec;
    --text-secondary: #b5a69a;
    --primary: #ff8a57;
    --on-primary: #2a1206;
    --primary-container: #3a2115;
    --success: #6cc58c;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  font: 400 1.875rem/1.27 var(--display-font);
}

h2 {
  font-size: 1.375rem;
}

a {
  color: var(--primary);
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.site-header {
  padding: 16px 0;
  border-radius: 0 0 28px 28px;
  background: var(--surface);
}

.container {
  max-width: 1040px;
  margin-inline: auto;
  padding-inline: 20px;
}

.container.narrow {
  max-width: 720px;
}

.prose {
  padding-block: 32px 64px;
}

.prose h2 {
  margin-top: 28px;
}

.prose p {
  margin-top: 8px;
  white-space: pre-line;
}

.prose nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

.prose nav a {
  padding-block: 10px;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.mascot {
  width: 140px;
  height: 140px;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  color: var(--primary);
  font: 1.5rem var(--display-font);
}

.wordmark .mascot {
  width: 44px;
  height: 44px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
  color: var(--text-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  border-color: currentcolor;
}

.button:active {
  scale: 0.97;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button.primary:hover {
  filter: brightness(1.08);
}

.button.destructive {
  color: var(--error);
}

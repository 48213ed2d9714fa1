/* The app's design tokens and the parts that every server-rendered page shares. */

@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Nunito-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Nunito-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Nunito-Black.woff2') format('woff2');
}

:root {
  color-scheme: dark;
  --background: #000000;
  --card: #0e0e10;
  --control: #1a1b20;
  --border: rgba(255, 255, 255, 0.08);
  --connector: rgba(255, 255, 255, 0.24);
  --text: #ffffff;
  --muted-text: #9b9b9b;
  --primary: #c91d24;
  --on-primary: #ffffff;
  --link: #ff5b5b;
  --positive: #3ddc84;
  --gold: #f1d48d;
  --highlight-border: rgba(255, 52, 52, 0.35);
  --glow: rgba(255, 20, 20, 0.25);
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: Nunito, system-ui, sans-serif;
  line-height: 1.5;
}

a {
  color: var(--link);
  font-weight: 700;
}

h1,
h2 {
  margin: 0;
  font-weight: 900;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

h2::after {
  content: '';
  display: block;
  width: 1.75rem;
  height: 0.125rem;
  margin-top: 0.375rem;
  background: var(--primary);
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  padding: 0.25rem 1rem;
  border: 1px solid var(--highlight-border);
  border-radius: 1.5rem;
  background: var(--card);
  box-shadow: 0 0 1rem var(--glow);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-size: 1.125rem;
  font-weight: 900;
}

.brand img {
  border-radius: 22%;
  width: 1.75rem;
  height: 1.75rem;
}

.card {
  border: 1px solid var(--border);
  border-radius: 1.125rem;
  background: var(--card);
}

.muted {
  color: var(--muted-text);
}

.text-link,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 2.75rem;
  text-decoration: none;
}

.button {
  padding: 0 1.25rem;
  border-radius: 0.75rem;
  background: var(--primary);
  color: var(--on-primary);
}

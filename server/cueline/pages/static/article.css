body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 1rem 1rem 2rem;
}

.masthead {
  min-height: 3.375rem;
}

h1 {
  margin: 2rem 0 0.5rem;
  font-size: clamp(1.5rem, 7.5vw, 2.125rem);
}

h2 {
  margin-top: 2rem;
  font-size: 1.125rem;
}

ol,
ul {
  padding-left: 1.25rem;
}

li {
  margin: 0.5rem 0;
}

li::marker {
  color: var(--link);
  font-weight: 900;
}

.summary {
  margin: 1rem 0;
  padding: 1rem;
  font-size: 1.125rem;
}

footer {
  margin-top: 2rem;
  padding-top: 1rem;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.5rem;
}

footer [aria-current] {
  color: var(--muted-text);
}

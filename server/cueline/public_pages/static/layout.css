body {
  padding: 1rem;
}

p,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.375rem;
}

h2 {
  margin-bottom: 0.625rem;
  font-size: 1.125rem;
}

#content {
  display: flex;
  flex-direction: column;
}

aside.secondary {
  order: 1;
}

section {
  margin-top: 1.5rem;
}

.tv-only,
.page-buttons {
  display: none;
}

.masthead {
  flex-wrap: wrap;
  gap: 0.5rem 0.75rem;
  padding: 1rem;
}

.headline {
  flex: 1 1 12rem;
  min-width: 0;
}

.headline p {
  font-size: 0.8125rem;
}

.ball {
  display: grid;
  width: 2.5em;
  height: 2.5em;
  place-items: center;
  border-radius: 50%;
}

.ball.pool {
  background: radial-gradient(circle at 32% 26%, #77777c, #1a1b20 55%, #050506);
}

.ball.pool::after {
  content: '8';
  width: 1.5em;
  border-radius: 50%;
  background: #ffffff;
  color: #121214;
  font-size: 0.75em;
  font-weight: 900;
  text-align: center;
}

.ball.pyramid {
  background: radial-gradient(circle at 32% 26%, #ffffff, #ece3c8 50%, #a89c7a);
}

.ball.snooker {
  background: radial-gradient(circle at 32% 26%, #ff9a94, #c91d24 45%, #5e0606);
}

.status {
  padding: 0.25em 0.875em;
  border-radius: 1em;
  background: var(--control);
  font-size: 0.8125rem;
  font-weight: 900;
}

.status.live {
  background: var(--primary);
  color: var(--on-primary);
}

.status.live::before,
.match.playing .caption::before {
  content: '';
  display: inline-block;
  width: 0.55em;
  height: 0.55em;
  margin-right: 0.45em;
  border-radius: 50%;
  background: currentColor;
  vertical-align: 0.08em;
}

.empty {
  margin-top: 1.5rem;
  padding: 3rem 1rem;
  font-size: 1.25rem;
  text-align: center;
}

.follow > div {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  align-items: center;
  justify-content: space-between;
  margin-top: 2rem;
}

#connection-warning {
  position: fixed;
  bottom: 0.5rem;
  left: 50%;
  padding: 0.375rem 1rem;
  transform: translateX(-50%);
  border: 1px solid var(--gold);
  border-radius: 1rem;
  background: var(--card);
  color: var(--gold);
  font-weight: 700;
}

/* The TV layout is 96 by 54 rem at every resolution, and never scrolls. */
@media (min-width: 900px) and (min-height: 500px) {
  :root {
    font-size: min(100vw / 96, 100vh / 54);
  }

  body {
    padding: 0;
    overflow: hidden;
  }

  #content {
    display: grid;
    grid-template-rows: 6rem minmax(0, 1fr);
    grid-template-columns: minmax(0, 1fr) 19rem;
    gap: 1rem 2rem;
    height: 100vh;
    padding: 1.5rem 2rem 0.25rem;
  }

  .tv-only {
    display: block;
  }

  .phone-only {
    display: none;
  }

  h1,
  .headline p {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  h1 {
    font-size: 2.5rem;
  }

  h2 {
    font-size: 1.375rem;
  }

  section {
    margin: 0 0 1rem;
  }

  .masthead {
    grid-area: 1 / 1;
    flex-wrap: nowrap;
    gap: 1.25rem;
    padding: 0 1.75rem;
    font-size: 1.5rem;
  }

  .headline p,
  .status {
    font-size: 1.25rem;
  }

  [data-pager] {
    display: grid;
    grid-template-rows: minmax(0, 1fr) 1.75rem;
    grid-template-columns: minmax(0, 1fr);
  }

  main {
    grid-area: 2 / 1 / auto / 3;
  }

  aside {
    grid-area: 2 / 2;
  }

  aside + main {
    grid-area: 2 / 1;
  }

  /* The padding leaves room for the glow of a card. */
  .panels {
    margin: 0 -1rem;
    padding: 0 1rem;
    overflow: hidden auto;
    scrollbar-width: none;
  }

  /* The script sets `fitted` and `--zoom` once it has measured the panels. */
  main .fitted {
    display: flex;
    flex-direction: column;
    gap: 1rem;
  }

  main .fitted section {
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    margin-bottom: 0;
    zoom: var(--zoom);
  }

  main .fitted .bracket {
    flex: 1;
    max-height: 40rem;
  }

  .page-buttons {
    display: flex;
    justify-content: center;
  }

  .page-buttons button {
    width: 2.25rem;
    padding: 0.7rem 0.25rem;
    border: 0;
    background: var(--connector) content-box;
    cursor: pointer;
  }

  .page-buttons [aria-current='true'] {
    background-color: var(--link);
  }

  .page-buttons [aria-pressed='true'] {
    padding: 0.45rem 0.25rem;
    background-color: var(--gold);
  }

  .follow {
    position: fixed;
    top: 1.5rem;
    right: 2rem;
    display: flex;
    justify-content: space-between;
    width: 19rem;
  }

  .follow > div {
    flex-direction: column;
    align-items: flex-start;
    justify-content: center;
    gap: 0;
    margin: 0;
    font-size: 0.875rem;
  }

  .follow .brand {
    font-size: 1.5rem;
  }

  .follow .button {
    min-height: 0;
    padding: 0;
    background: none;
    color: var(--link);
  }

  .qr-code {
    width: 6rem;
    height: 6rem;
    border-radius: 0.5rem;
  }
}

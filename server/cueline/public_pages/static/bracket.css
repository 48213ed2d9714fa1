.match {
  width: 100%;
  min-width: 0;
  padding: 0.3rem 0.7rem;
  border-radius: 0.75rem;
}

.match.playing {
  border-color: var(--highlight-border);
  box-shadow: 0 0 0.75rem var(--glow);
}

.match.bye,
.match.waiting {
  border-style: dashed;
  border-color: var(--connector);
  background: none;
}

.caption,
.name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.caption {
  height: 1.1rem;
  color: var(--muted-text);
  font-size: 0.8125rem;
  line-height: 1.1rem;
}

.match.playing .caption {
  color: var(--link);
  font-weight: 700;
}

.side {
  display: flex;
  align-items: baseline;
  gap: 0.4rem;
  height: 1.45rem;
  font-weight: 700;
  line-height: 1.45rem;
}

.side.loser,
.side.placeholder {
  color: var(--muted-text);
  font-weight: 400;
}

.side.winner {
  font-weight: 900;
}

.side.winner .score {
  color: var(--positive);
}

.seed {
  min-width: 0.9rem;
  color: var(--muted-text);
  font-size: 0.75rem;
  font-weight: 700;
}

.name {
  flex: 1;
}

.score {
  font-weight: 900;
}

.match-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10.5rem, 1fr));
  gap: 0.5rem;
}

.bracket {
  display: flex;
  margin: 0 -1rem;
  padding: 0 1rem;
  overflow-x: auto;
}

.round {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 13rem;
  padding-right: 1.5rem;
}

.round h3 {
  margin: 0;
  color: var(--muted-text);
  font-size: 0.875rem;
  font-weight: 700;
}

.round ol {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.round li {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  padding: 0.11rem 0;
}

/* Connectors: ::after leaves a match and ::before enters one. */
.round:not(:last-child) li::after,
.round:not(:first-child) li::before {
  content: '';
  position: absolute;
  top: 50%;
  width: 0.75rem;
  border: 0 solid var(--connector);
  border-top-width: 2px;
}

.round li::before {
  right: 100%;
}

.round li::after {
  left: 100%;
}

.round.merging li:nth-child(odd)::after {
  bottom: 0;
  border-right-width: 2px;
}

.round.merging li:nth-child(even)::after {
  top: 0;
  bottom: 50%;
  border-width: 0 2px 2px 0;
}

.podium li {
  display: flex;
  align-items: center;
  gap: 1rem;
  margin-bottom: 0.5rem;
  padding: 0.75rem 1rem;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

.podium .place {
  min-width: 1.5rem;
  font-size: 1.3em;
  font-weight: 900;
  text-align: center;
}

.podium .champion {
  border-color: var(--gold);
  color: var(--gold);
  font-size: 1.5rem;
  font-weight: 900;
}

@media (min-width: 900px) and (min-height: 500px) {
  .side {
    font-size: 1.2rem;
  }

  .match-list {
    grid-template-columns: minmax(0, 1fr);
  }

  .bracket {
    overflow: visible;
  }

  .round {
    flex: 1 1 0;
    min-width: 0;
    max-width: 24rem;
  }

  .round:last-child {
    padding-right: 0;
  }
}

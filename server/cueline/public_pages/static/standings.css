.standings {
  overflow: hidden;
}

.standings table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

.standings thead th {
  height: 2rem;
  color: var(--muted-text);
  font-size: 0.8125rem;
}

.standings abbr {
  text-decoration: none;
}

.standings tbody tr {
  height: 2.875rem;
  border-top: 1px solid var(--border);
}

.standings .position {
  width: 2.5em;
  font-weight: 900;
  text-align: center;
}

.standings thead .position,
.standings thead .value {
  width: 2.375rem;
}

.standings .player {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.standings td.value {
  color: var(--muted-text);
  text-align: center;
}

.standings td.value:last-child {
  color: var(--text);
  font-weight: 900;
}

.promotion {
  --zone: var(--positive);
}

.relegation {
  --zone: var(--link);
}

.promotion .position,
.relegation .position {
  box-shadow: inset 0.2rem 0 var(--zone);
}

.zone {
  display: inline-block;
  width: 0.6em;
  height: 0.5em;
  margin-right: 0.15em;
  background: var(--zone);
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
  vertical-align: 0.1em;
}

.relegation .zone {
  transform: rotate(180deg);
}

.legend {
  display: flex;
  gap: 1.5rem;
  margin-top: 0.375rem;
  font-size: 0.875rem;
}

@media (min-width: 900px) and (min-height: 500px) {
  .standings tbody {
    font-size: 1.625rem;
  }

  .standings thead th,
  .legend {
    font-size: 1rem;
  }

  .standings thead .position {
    width: 5rem;
  }

  .standings thead .value {
    width: 6.25rem;
  }
}

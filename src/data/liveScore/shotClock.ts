export const EXTENSION_SECONDS = 30;

/** A running clock holds its deadline, so it stays right while the app is suspended or closed. */
export type ShotClock =
  | {status: 'ready'}
  | {status: 'running'; deadline: number}
  | {status: 'paused'; remainingMs: number};

export function getRemainingMs(
  clock: ShotClock,
  shotSeconds: number,
  now: number,
): number {
  switch (clock.status) {
    case 'ready':
      return shotSeconds * 1000;
    case 'running':
      return Math.max(clock.deadline - now, 0);
    case 'paused':
      return clock.remainingMs;
  }
}

export function startShot(shotSeconds: number, now: number): ShotClock {
  return {status: 'running', deadline: now + shotSeconds * 1000};
}

/** Pauses a running clock; starts or resumes any other. */
export function toggleClock(
  clock: ShotClock,
  shotSeconds: number,
  now: number,
): ShotClock {
  const remainingMs = getRemainingMs(clock, shotSeconds, now);
  return clock.status === 'running'
    ? {status: 'paused', remainingMs}
    : {status: 'running', deadline: now + remainingMs};
}

export function extendClock(
  clock: ShotClock,
  shotSeconds: number,
  now: number,
): ShotClock {
  const remainingMs =
    getRemainingMs(clock, shotSeconds, now) + EXTENSION_SECONDS * 1000;
  return clock.status === 'running'
    ? {status: 'running', deadline: now + remainingMs}
    : {status: 'paused', remainingMs};
}

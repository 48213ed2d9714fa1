import dayjs from 'dayjs';

import type {Tournament, TournamentMatch, TournamentSchedule} from '@/data/api';

export type NextStep =
  | {
      name:
        | 'addEntrants'
        | 'invite'
        | 'full'
        | 'openCheckIn'
        | 'removeAbsent'
        | 'generate'
        | 'start'
        | 'wait'
        | 'finish'
        | 'prizes';
    }
  | {name: 'approve' | 'resolve' | 'enterResult'; match: TournamentMatch}
  | {name: 'call'; tableNumbers: number[]; match: TournamentMatch};

export const MINIMUM_ENTRANT_COUNT = 2;
/** How long before the start check-in becomes the next step. */
const CHECK_IN_LEAD_HOURS = 3;

function selectRegistrationStep(tournament: Tournament): NextStep {
  const {entrantCount, checkedInCount, isCheckInOpen, startsAt} = tournament;
  const isEarly = dayjs(startsAt).diff(dayjs(), 'hour') >= CHECK_IN_LEAD_HOURS;
  if (tournament.hasBracket) {
    return {name: 'start'};
  }
  if (isEarly && !isCheckInOpen) {
    return {name: entrantCount < tournament.maxEntrants ? 'invite' : 'full'};
  }
  if (entrantCount < MINIMUM_ENTRANT_COUNT) {
    return {name: 'addEntrants'};
  }
  if (checkedInCount === entrantCount) {
    return {name: 'generate'};
  }
  return {name: isCheckInOpen ? 'removeAbsent' : 'openCheckIn'};
}

/** A report comes first because it holds up the bracket, then an idle table. */
function selectLiveStep({
  reported,
  tables,
  playing,
  next,
}: TournamentSchedule): NextStep {
  const [report] = reported;
  if (report) {
    return {
      name: report.status === 'disputed' ? 'resolve' : 'approve',
      match: report,
    };
  }
  const freeTables = tables.filter(table => table.proposedMatch);
  const proposedMatch = freeTables[0]?.proposedMatch;
  if (proposedMatch) {
    return {
      name: 'call',
      tableNumbers: freeTables.map(table => table.number),
      match: proposedMatch,
    };
  }
  const match = playing[0] ?? next[0];
  return match ? {name: 'enterResult', match} : {name: 'wait'};
}

export function selectNextStep(
  tournament: Tournament,
  schedule: TournamentSchedule | undefined,
): NextStep {
  if (tournament.status === 'registration') {
    return selectRegistrationStep(tournament);
  }
  if (tournament.status !== 'live') {
    return {name: 'prizes'};
  }
  if (tournament.openMatchCount === 0) {
    return {name: 'finish'};
  }
  return schedule ? selectLiveStep(schedule) : {name: 'wait'};
}

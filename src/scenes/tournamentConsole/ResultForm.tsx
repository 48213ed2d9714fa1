import {useState} from 'react';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {OptionList} from '@/components/OptionList';
import {SegmentedControl} from '@/components/SegmentedControl';
import type {TournamentMatch} from '@/data/api';
import {translateMessage} from '@/i18n';
import {formatRaceLength} from '@/i18n/tournaments';

import {
  describeDecision,
  getCurrentScore,
  isRaceScore,
  isSameScore,
  listEntrants,
  type Decision,
  type Score,
} from './decision';
import {formatReport} from './descriptions';
import {ScoreOptions} from './ScoreOptions';
import {ScoreSteppers} from './ScoreSteppers';

type Mode = 'race' | 'custom' | 'walkover';

interface ResultFormProps {
  match: TournamentMatch;
  raceTo: number;
  isSaving: boolean;
  onSubmit: (decision: Decision) => void;
}

/** A longer race has too many scores to list. */
const MAXIMUM_LISTED_RACE = 10;

function getInitialMode(match: TournamentMatch, raceTo: number): Mode {
  if (match.status === 'walkover') {
    return 'walkover';
  }
  const hasResult = ['finished', 'reported', 'disputed'].includes(match.status);
  const isIrregular = hasResult && !isRaceScore(getCurrentScore(match), raceTo);
  return isIrregular || raceTo > MAXIMUM_LISTED_RACE ? 'custom' : 'race';
}

function listModeOptions(raceTo: number): {value: Mode; label: string}[] {
  const walkover = {
    value: 'walkover' as const,
    label: translateMessage('brackets.status.walkover'),
  };
  const raceLabel = formatRaceLength(raceTo);
  return raceTo > MAXIMUM_LISTED_RACE
    ? [{value: 'custom', label: raceLabel}, walkover]
    : [
        {value: 'race', label: raceLabel},
        {
          value: 'custom',
          label: translateMessage('tournamentConsole.result.custom'),
        },
        walkover,
      ];
}

/** The value of an option is the winner's entry id. */
function listWalkoverOptions(match: TournamentMatch) {
  const entrants = listEntrants(match);
  return [
    ...entrants.map((absentEntrant, sideIndex) => ({
      value: entrants[1 - sideIndex]?.id ?? null,
      label: translateMessage('tournamentConsole.result.absent', {
        name: absentEntrant.displayName,
      }),
    })),
    {value: null, label: translateMessage('brackets.status.bothAbsent')},
  ];
}

export function ResultForm({
  match,
  raceTo,
  isSaving,
  onSubmit,
}: ResultFormProps) {
  const [mode, setMode] = useState(getInitialMode(match, raceTo));
  const [score, setScore] = useState<Score>(getCurrentScore(match));
  const [winnerEntryId, setWinnerEntryId] = useState(
    match.status === 'walkover' ? match.winnerEntryId : undefined,
  );

  /** Returns undefined while the input is incomplete. */
  function buildDecision(): Decision | undefined {
    if (mode === 'walkover') {
      return winnerEntryId === undefined
        ? undefined
        : {type: 'walkover', winnerEntryId};
    }
    const isComplete =
      mode === 'race'
        ? isRaceScore(score, raceTo)
        : score.framesA !== score.framesB;
    return isComplete ? {type: 'score', ...score} : undefined;
  }

  const decision = buildDecision();
  const isUnchanged =
    mode === 'walkover'
      ? match.status === 'walkover' && winnerEntryId === match.winnerEntryId
      : match.status === 'finished' &&
        isSameScore(score, getCurrentScore(match));

  return (
    <>
      {(match.status === 'reported' || match.status === 'disputed') && (
        <Banner
          tone={match.status === 'disputed' ? 'warning' : 'info'}
          title={formatReport(match)}
          message={translateMessage(`tournamentConsole.result.${match.status}`)}
        />
      )}
      <SegmentedControl
        label={translateMessage('tournamentConsole.result.label')}
        options={listModeOptions(raceTo)}
        value={mode}
        onChange={setMode}
      />
      {mode === 'race' && (
        <ScoreOptions
          match={match}
          raceTo={raceTo}
          value={score}
          onChange={setScore}
        />
      )}
      {mode === 'custom' && (
        <ScoreSteppers match={match} value={score} onChange={setScore} />
      )}
      {mode === 'walkover' && (
        <OptionList
          label={translateMessage('brackets.status.walkover')}
          options={listWalkoverOptions(match)}
          value={winnerEntryId}
          onChange={setWinnerEntryId}
        />
      )}
      <Button
        requiresWriteAccess
        variant="gradient"
        label={
          decision
            ? translateMessage(
                isUnchanged
                  ? 'tournamentConsole.result.current'
                  : 'tournamentConsole.result.save',
                {
                  result: describeDecision(match, decision),
                },
              )
            : translateMessage(`tournamentConsole.result.prompts.${mode}`)
        }
        isDisabled={decision === undefined || isUnchanged}
        isLoading={isSaving}
        onPress={() => decision && onSubmit(decision)}
      />
    </>
  );
}

import {useState} from 'react';

import {Button} from '@/components/Button';
import {DateTimeField} from '@/components/DateTimeField';
import {ListGroup} from '@/components/ListGroup';
import {SwitchRow} from '@/components/SwitchRow';
import {
  useSetMatchTimeMutation,
  useSetRoundTimeMutation,
  type TournamentMatch,
} from '@/data/api';
import {useAsyncSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

export function TimeForm({
  viewModel,
  match,
}: ConsoleProps & {match: TournamentMatch}) {
  const {id: tournamentMatchId, tournamentId, bracket, round} = match;
  const [time, setTime] = useState(
    match.scheduledAt === null ? null : new Date(match.scheduledAt),
  );
  const [isWholeRound, setIsWholeRound] = useState(false);
  const [setMatchTime] = useSetMatchTimeMutation();
  const [setRoundTime] = useSetRoundTimeMutation();
  const save = useAsyncSubmit<string | null, unknown>(
    scheduledAt =>
      isWholeRound
        ? setRoundTime({
            tournamentId,
            roundTimeRequest: {bracket, round, scheduledAt},
          }).unwrap()
        : setMatchTime({
            tournamentMatchId,
            matchTimeRequest: {scheduledAt},
          }).unwrap(),
    useCommandOptions('tournamentConsole.time.saved', viewModel.closeSheet),
  );
  const startTime = new Date(viewModel.tournament.startsAt).getTime();
  return (
    <>
      <ListGroup>
        <DateTimeField
          requiresWriteAccess
          appearance="row"
          mode="datetime"
          label={translateMessage('tournamentConsole.time.label')}
          initialDate={new Date(Math.max(startTime, Date.now()))}
          value={time}
          onChange={setTime}
        />
        <SwitchRow
          requiresWriteAccess
          icon="tournament"
          title={translateMessage('tournamentConsole.time.wholeRound')}
          subtitle={viewModel.formatMatchRound(match)}
          value={isWholeRound}
          onChange={setIsWholeRound}
        />
      </ListGroup>
      <Button
        requiresWriteAccess
        size="large"
        label={translateMessage('tournamentConsole.time.save')}
        isDisabled={time === null}
        isLoading={Boolean(save.pendingArg)}
        onPress={() => time && save.submit(time.toISOString())}
      />
      {match.scheduledAt !== null && (
        <Button
          requiresWriteAccess
          variant="link"
          label={translateMessage('tournamentConsole.time.clear')}
          isLoading={save.pendingArg === null}
          onPress={() => save.submit(null)}
        />
      )}
    </>
  );
}

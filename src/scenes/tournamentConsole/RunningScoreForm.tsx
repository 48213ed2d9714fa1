import {useState} from 'react';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {
  type TournamentMatch,
  useClearRunningScoreMutation,
  useSetRunningScoreMutation,
} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {getCurrentScore} from './decision';
import {ScoreSteppers} from './ScoreSteppers';
import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

export function RunningScoreForm({
  viewModel,
  match,
}: ConsoleProps & {match: TournamentMatch}) {
  const tournamentMatchId = match.id;
  const [score, setScore] = useState(getCurrentScore(match));
  const options = useCommandOptions(undefined, viewModel.closeSheet);
  const save = useSubmit(useSetRunningScoreMutation(), options);
  const clear = useSubmit(useClearRunningScoreMutation(), options);
  return (
    <>
      <Text tone="mutedText">
        {translateMessage('tournamentConsole.runningScore.hint')}
      </Text>
      <ScoreSteppers match={match} value={score} onChange={setScore} />
      <Button
        requiresWriteAccess
        size="large"
        label={translateMessage('tournamentConsole.runningScore.save')}
        isLoading={save.isSubmitting}
        onPress={() => save.submit({tournamentMatchId, framesRequest: score})}
      />
      {match.provisionalFramesA !== null && (
        <Button
          requiresWriteAccess
          variant="link"
          label={translateMessage('tournamentConsole.runningScore.clear')}
          isLoading={clear.isSubmitting}
          onPress={() => clear.submit({tournamentMatchId})}
        />
      )}
    </>
  );
}

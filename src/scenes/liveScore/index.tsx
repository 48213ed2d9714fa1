import {ConfirmSheet} from '@/components/ConfirmSheet';
import {formatScore, translateMessage} from '@/i18n';
import {countFrames} from '@/data/liveScore/scoreboard';
import type {SceneProps} from '@/navigation/types';

import {ScoreboardScreen} from './ScoreboardScreen';
import {SetupScreen} from './SetupScreen';
import {useLiveScoreViewModel} from './useLiveScoreViewModel';

export function LiveScoreScene(props: SceneProps<'LiveScore'>) {
  const viewModel = useLiveScoreViewModel(props);
  const {scoreboard, discardCause} = viewModel;
  if (!scoreboard) {
    return <SetupScreen params={props.route.params ?? {}} />;
  }
  return (
    <>
      <ScoreboardScreen
        scoreboard={scoreboard}
        onFinish={viewModel.finishMatch}
        onDiscard={viewModel.askToDiscard}
      />
      <ConfirmSheet
        isDestructive
        isVisible={discardCause !== undefined}
        title={translateMessage(
          discardCause === 'otherMatch'
            ? 'liveScore.discard.conflictTitle'
            : 'liveScore.discard.title',
        )}
        message={translateMessage('liveScore.discard.message', {
          name: scoreboard.opponent.displayName,
          score: formatScore(
            countFrames(scoreboard, 'own'),
            countFrames(scoreboard, 'opponent'),
          ),
        })}
        confirmLabel={translateMessage('liveScore.discard.action')}
        cancelLabel={translateMessage('liveScore.discard.keep')}
        onConfirm={viewModel.discardMatch}
        onClose={viewModel.keepMatch}
      />
    </>
  );
}

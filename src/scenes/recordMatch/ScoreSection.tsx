import {GameTypeSelector} from '@/components/GameTypeSelector';
import {OpponentSheet} from '@/components/OpponentSheet';
import {PlayerPanel} from '@/components/PlayerPanel';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';

import {MAX_FRAMES} from './matchDraft';
import {StakesCard} from './StakesCard';
import type {RecordMatchViewModel} from './useRecordMatchViewModel';
import {useStakes} from './useStakes';

export function ScoreSection({viewModel}: {viewModel: RecordMatchViewModel}) {
  const {draft, changeDraft, draftError, opponentPicker} = viewModel;
  const account = useAccount();
  const {stakes, isLoading, ownRating, opponentRating} = useStakes(draft);
  return (
    <>
      <GameTypeSelector
        value={draft.gameType}
        onChange={viewModel.changeGameType}
      />
      <Row gap="sm" align="stretch">
        <PlayerPanel
          player={account}
          detail={ownRating}
          score={draft.framesWon}
          maximumScore={MAX_FRAMES}
          isLeading={draft.framesWon > draft.framesLost}
          onScoreChange={framesWon => changeDraft({framesWon})}
        />
        <PlayerPanel
          player={draft.opponent}
          detail={opponentRating}
          score={draft.framesLost}
          maximumScore={MAX_FRAMES}
          isLeading={draft.framesLost > draft.framesWon}
          onScoreChange={framesLost => changeDraft({framesLost})}
          onPressPlayer={opponentPicker.open}
        />
      </Row>
      {draftError && (
        <Text role="alert" variant="smallStrong" tone="negative" align="center">
          {translateMessage(`recordMatch.errors.${draftError}`)}
        </Text>
      )}
      <StakesCard draft={draft} stakes={stakes} isLoading={isLoading} />
      <OpponentSheet
        picker={opponentPicker}
        gameType={draft.gameType}
        onChoose={viewModel.changeOpponent}
      />
    </>
  );
}

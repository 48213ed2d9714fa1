import {useState} from 'react';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {Sheet} from '@/components/Sheet';
import {
  frameUndone,
  frameWon,
  rulesChanged,
} from '@/data/liveScore/liveScoreSlice';
import {
  countFrames,
  getMatchWinner,
  type Scoreboard,
  SIDES,
} from '@/data/liveScore/scoreboard';
import {useAccount} from '@/data/session/hooks';
import {useAppDispatch} from '@/data/store/hooks';
import {translateMessage} from '@/i18n';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {MatchStatus} from './MatchStatus';
import {RulesForm} from './RulesForm';
import {ScorePanel} from './ScorePanel';
import {ShotClockCard} from './ShotClockCard';
import {useStyles} from './styles';
import {useKeepAwake} from './useKeepAwake';

interface ScoreboardScreenProps {
  scoreboard: Scoreboard;
  onFinish: () => void;
  onDiscard: () => void;
}

export function ScoreboardScreen({
  scoreboard,
  onFinish,
  onDiscard,
}: ScoreboardScreenProps) {
  useKeepAwake();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const players = {own: useAccount(), opponent: scoreboard.opponent};
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {rules} = scoreboard;
  const isOver = getMatchWinner(scoreboard) !== undefined;
  const ownFrames = countFrames(scoreboard, 'own');
  const opponentFrames = countFrames(scoreboard, 'opponent');
  const isLargeText = useIsLargeText();
  const isLevel = ownFrames === opponentFrames;

  const footer = (
    <Row isWrapping gap="sm" align="stretch">
      <Button
        isFlexible={!isOver || isLargeText}
        size="large"
        variant="outline"
        icon="undo"
        label={translateMessage('liveScore.undo')}
        isDisabled={scoreboard.frameWinners.length === 0}
        onPress={() => dispatch(frameUndone())}
      />
      <Button
        isFlexible
        size="large"
        variant={isOver ? 'gradient' : 'outline'}
        label={translateMessage(
          isOver && !scoreboard.tournament?.isOpponentGuest
            ? 'liveScore.recordResult'
            : 'liveScore.finish',
        )}
        isDisabled={isLevel}
        onPress={onFinish}
      />
    </Row>
  );

  return (
    <Screen
      title={translateMessage('liveScore.race', {count: rules.raceTo})}
      actions={
        <IconButton
          icon="tune-variant"
          label={translateMessage('liveScore.options')}
          onPress={() => setIsSheetVisible(true)}
        />
      }
      footer={footer}>
      <MatchStatus scoreboard={scoreboard} players={players} />
      <Row gap="sm" align="stretch" style={styles.panels}>
        {SIDES.map(side => (
          <ScorePanel
            key={side}
            scoreboard={scoreboard}
            side={side}
            player={players[side]}
            onPress={() => dispatch(frameWon(side))}
          />
        ))}
      </Row>
      {rules.shotSeconds > 0 && !isOver && (
        <ShotClockCard scoreboard={scoreboard} players={players} />
      )}
      <Sheet
        isVisible={isSheetVisible}
        title={translateMessage('liveScore.options')}
        onClose={() => setIsSheetVisible(false)}>
        <RulesForm
          rules={rules}
          opponentName={scoreboard.opponent.displayName}
          minimumRaceTo={Math.max(ownFrames, opponentFrames) + Number(isLevel)}
          onChange={change => dispatch(rulesChanged(change))}
        />
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={translateMessage('liveScore.discard.action')}
          onPress={() => {
            setIsSheetVisible(false);
            onDiscard();
          }}
        />
      </Sheet>
    </Screen>
  );
}

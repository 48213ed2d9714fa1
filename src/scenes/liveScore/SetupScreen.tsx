import {useState} from 'react';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {OpponentSheet} from '@/components/OpponentSheet';
import {Screen} from '@/components/Screen';
import {api} from '@/data/api';
import {useIsOffline} from '@/data/connectivity/useIsOffline';
import {matchStarted, selectLastRules} from '@/data/liveScore/liveScoreSlice';
import {buildFrameWinners, type MatchRules} from '@/data/liveScore/scoreboard';
import {getLinkId} from '@/data/matches/fixtures';
import {useOpponentPicker} from '@/data/matches/useOpponentPicker';
import {
  type Pairing,
  type PairingParams,
  toPlayerSummary,
  usePairing,
} from '@/data/matches/usePairing';
import {useAppDispatch, useAppSelector} from '@/data/store/hooks';
import {formatScore, translateMessage} from '@/i18n';

import {RulesForm} from './RulesForm';

export function SetupScreen({
  params,
}: {
  params: PairingParams & {raceTo?: number};
}) {
  const dispatch = useAppDispatch();
  const picker = useOpponentPicker();
  const lastRules = useAppSelector(selectLastRules);
  const {pairing, fixture} = usePairing(params);
  const [pairingEdits, setPairingEdits] = useState<Partial<Pairing>>({});
  const [ruleEdits, setRuleEdits] = useState<Partial<MatchRules>>({});
  const {opponent, gameType, link} = {...pairing, ...pairingEdits};
  const isPairingFixed = opponent !== null && getLinkId(link) !== null;
  const raceTo =
    fixture?.tournament?.raceTo ?? (params.raceTo || lastRules.raceTo);
  const rules = {...lastRules, raceTo, ...ruleEdits};

  const runningScore = fixture?.runningScore ?? {own: 0, opponent: 0};
  const frameWinners = buildFrameWinners(runningScore);
  // A scoreboard started without its fixture would never reach the bracket.
  const {isFetching} = api.endpoints.listPlayableMatches.useQueryState();
  const isOffline = useIsOffline();
  const isFixtureLoading =
    params.tournamentMatchId !== undefined &&
    !fixture &&
    isFetching &&
    !isOffline;

  function startMatch(): void {
    if (opponent) {
      dispatch(
        matchStarted({
          opponent: toPlayerSummary(opponent),
          gameType,
          link,
          tournament: fixture?.tournament,
          rules,
          frameWinners,
        }),
      );
    } else {
      picker.open();
    }
  }

  return (
    <Screen
      title={translateMessage('liveScore.title')}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          icon="play"
          label={translateMessage('liveScore.start')}
          isLoading={isFixtureLoading}
          onPress={startMatch}
        />
      }>
      <GameTypeSelector
        isDisabled={isPairingFixed}
        value={gameType}
        onChange={value => setPairingEdits({...pairingEdits, gameType: value})}
      />
      <ListGroup>
        <ListRow
          leading={<Avatar player={opponent} size={44} />}
          title={
            opponent?.displayName ?? translateMessage('common.choosePlayer')
          }
          tone={opponent ? 'text' : 'link'}
          subtitle={
            fixture
              ? `${fixture.description} · ${fixture.title}`
              : opponent && translateMessage('liveScore.opponent')
          }
          onPress={isPairingFixed ? undefined : picker.open}
        />
      </ListGroup>
      {frameWinners.length > 0 && (
        <Banner
          icon="scoreboard-outline"
          message={translateMessage('liveScore.continuation', {
            score: formatScore(runningScore.own, runningScore.opponent),
          })}
        />
      )}
      <Card>
        <RulesForm
          rules={rules}
          opponentName={opponent?.displayName}
          minimumRaceTo={Math.max(runningScore.own, runningScore.opponent) + 1}
          onChange={change => setRuleEdits({...ruleEdits, ...change})}
        />
      </Card>
      <OpponentSheet
        picker={picker}
        gameType={gameType}
        onChoose={player =>
          setPairingEdits({...pairingEdits, opponent: player, link: {}})
        }
      />
    </Screen>
  );
}

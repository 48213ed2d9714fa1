import {Chip} from '@/components/Chip';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {PagedList} from '@/components/PagedList';
import {PlayerCardRow} from '@/components/PlayerCardRow';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';

import {EmptyPlayers} from './EmptyPlayers';
import {RankingsCard} from './RankingsCard';
import {useStyles} from './styles';
import {SuggestedOpponents} from './SuggestedOpponents';
import {usePlayersViewModel} from './usePlayersViewModel';

export function PlayersScene() {
  const styles = useStyles();
  const viewModel = usePlayersViewModel();
  const {gameType, cityName, isFiltered} = viewModel;

  const header = (
    <>
      <GameTypeSelector value={gameType} onChange={viewModel.setGameType} />
      <Row isWrapping gap="sm" style={styles.filters}>
        <Chip
          label={translateMessage('players.similarRating')}
          isSelected={viewModel.isSimilarOnly}
          onPress={viewModel.toggleSimilarOnly}
        />
        <Chip
          label={translateMessage('players.following')}
          isSelected={viewModel.isFollowedOnly}
          onPress={viewModel.toggleFollowedOnly}
        />
      </Row>
      {!isFiltered && (
        <>
          <RankingsCard
            cityName={cityName}
            standing={viewModel.standing}
            onPress={viewModel.openRankings}
          />
          <SuggestedOpponents viewModel={viewModel} />
          <SectionHeader
            title={translateMessage('players.inCity', {city: cityName})}
          />
        </>
      )}
    </>
  );

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translateMessage('tabs.Players')}>
      <SearchField
        label={translateMessage('players.search')}
        value={viewModel.searchText}
        onChangeText={viewModel.setSearchText}
      />
      <PagedList
        query={viewModel.query}
        items={viewModel.players}
        getKey={player => player.id}
        header={header}
        empty={<EmptyPlayers viewModel={viewModel} />}
        renderItem={player => (
          <PlayerCardRow
            player={player}
            gameType={gameType}
            follows={viewModel.follows}
            hasCityName={viewModel.isSearching || viewModel.isFollowedOnly}
            onPress={() => viewModel.openProfile(player.id)}
          />
        )}
      />
    </Screen>
  );
}

import {View} from 'react-native';

import type {GameType, PlayerCard} from '@/data/api';
import type {OpponentPicker} from '@/data/matches/useOpponentPicker';
import {translateMessage} from '@/i18n';
import {findRating} from '@/utils/ratings';

import {Banner} from '../Banner';
import {Column} from '../Column';
import {EmptyState} from '../EmptyState';
import {ListGroup} from '../ListGroup';
import {PlayerRow} from '../PlayerRow';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {ListSkeleton} from '../Skeleton';
import {Text} from '../Text';
import {useStyles} from './styles';

interface OpponentSheetProps {
  picker: OpponentPicker;
  /** The game type whose ratings the rows show. */
  gameType: GameType;
  onChoose: (player: PlayerCard) => void;
}

export function OpponentSheet({
  picker,
  gameType,
  onChoose,
}: OpponentSheetProps) {
  const styles = useStyles();
  const {knownPlayers, otherPlayers, isSearching} = picker;
  const isEmpty = knownPlayers.length + otherPlayers.length === 0;
  const emptyKey = picker.searchText.trim() === '' ? 'noPlayers' : 'noResults';

  function renderSection(title: string, players: PlayerCard[]) {
    return (
      players.length > 0 && (
        <Column gap="sm">
          <Text role="heading" variant="smallStrong" tone="mutedText">
            {title}
          </Text>
          <ListGroup>
            {players.map(player => (
              <PlayerRow
                key={player.id}
                player={player}
                subtitle={player.cityName}
                trailing={
                  <Text variant="bodyStrong" tone="mutedText">
                    {findRating(player.ratings, gameType)?.value}
                  </Text>
                }
                onPress={() => {
                  onChoose(player);
                  picker.close();
                }}
              />
            ))}
          </ListGroup>
        </Column>
      )
    );
  }

  return (
    <Sheet
      isVisible={picker.isOpen}
      title={translateMessage('common.choosePlayer')}
      onClose={picker.close}>
      <SearchField
        label={translateMessage('matches.picker.search')}
        value={picker.searchText}
        onChangeText={picker.setSearchText}
      />
      <View style={styles.results}>
        {picker.isSearchUnavailable && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={translateMessage('matches.picker.offline')}
          />
        )}
        {renderSection(translateMessage('matches.picker.known'), knownPlayers)}
        {renderSection(translateMessage('matches.picker.others'), otherPlayers)}
        {isSearching && <ListSkeleton rowCount={2} />}
        {isEmpty && !isSearching && (
          <EmptyState
            isCompact
            illustration="search"
            title={translateMessage(`matches.picker.${emptyKey}`)}
            message={translateMessage(`matches.picker.${emptyKey}Message`)}
            action={{
              label: translateMessage('players.profile.share'),
              icon: 'share-variant',
              onPress: picker.shareOwnProfile,
            }}
          />
        )}
        {picker.isTruncated && (
          <Text variant="small" tone="mutedText" align="center">
            {translateMessage('matches.picker.narrow')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

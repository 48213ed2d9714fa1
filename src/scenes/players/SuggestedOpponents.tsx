import {ScrollView, useWindowDimensions} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {CardSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {translateMessage} from '@/i18n';
import {findRating} from '@/utils/ratings';

import {useStyles} from './styles';
import type {PlayersViewModel} from './usePlayersViewModel';

const CARD_WIDTH = 132;
const CARD_HEIGHT = 176;

export function SuggestedOpponents({viewModel}: {viewModel: PlayersViewModel}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {suggestionQuery, gameType} = viewModel;
  const players = suggestionQuery.currentData?.items;
  if (players ? players.length === 0 : suggestionQuery.isError) {
    return null;
  }
  const cardWidth = {width: CARD_WIDTH * Math.max(fontScale, 1)};
  return (
    <>
      <SectionHeader title={translateMessage('players.suggested')} />
      {players ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}>
          {players.map(player => (
            <Card key={player.id} style={[styles.suggestion, cardWidth]}>
              <Touchable
                onPress={() => viewModel.openProfile(player.id)}
                style={styles.suggestedPlayer}>
                <Avatar player={player} size={52} />
                <Text variant="smallStrong" align="center" numberOfLines={1}>
                  {player.displayName}
                </Text>
                <Text variant="number">
                  {findRating(player.ratings, gameType)?.value}
                </Text>
              </Touchable>
              <Button
                requiresWriteAccess
                variant="danger"
                size="small"
                label={translateMessage('players.invite')}
                accessibilityLabel={translateMessage('players.inviteName', {
                  name: player.displayName,
                })}
                onPress={() => viewModel.openInviteForm(player.id)}
              />
            </Card>
          ))}
        </ScrollView>
      ) : (
        <Row gap="sm">
          {[0, 1, 2].map(index => (
            <CardSkeleton key={index} isFlexible height={CARD_HEIGHT} />
          ))}
        </Row>
      )}
    </>
  );
}

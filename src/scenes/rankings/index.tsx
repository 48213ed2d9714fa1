import {EmptyState} from '@/components/EmptyState';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {ChipRow} from '@/components/ChipRow';
import {PagedList} from '@/components/PagedList';
import {PlayerCardRow} from '@/components/PlayerCardRow';
import {Screen} from '@/components/Screen';
import {CardSkeleton, ListSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {OwnStanding} from './OwnStanding';
import {Podium} from './Podium';
import {useStyles} from './styles';
import {useRankingsViewModel} from './useRankingsViewModel';

export function RankingsScene(props: SceneProps<'Rankings'>) {
  const styles = useStyles();
  const viewModel = useRankingsViewModel(props);
  const {account, gameType, scope, standing} = viewModel;
  const {name: cityName, region} = account.city;
  const hasEntries = viewModel.podiumEntries.length > 0;

  const header = (
    <>
      <GameTypeSelector value={gameType} onChange={viewModel.setGameType} />
      {region !== null && (
        <ChipRow
          label={translateMessage('rankings.area')}
          options={[
            {value: 'city', label: cityName, icon: 'city-variant-outline'},
            {value: 'region', label: region, icon: 'map-outline'},
          ]}
          value={scope}
          onChange={viewModel.setScope}
        />
      )}
      {hasEntries && <Podium viewModel={viewModel} />}
    </>
  );
  const empty = !hasEntries && (
    <EmptyState
      illustration="trophy"
      title={translateMessage('rankings.emptyTitle')}
      message={translateMessage('rankings.emptyMessage')}
      action={{
        label: translateMessage('rankings.record'),
        requiresWriteAccess: true,
        onPress: viewModel.openRecordMatch,
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={translateMessage('rankings.title')}
      footer={
        standing &&
        account.status === 'active' && (
          <OwnStanding account={account} standing={standing} />
        )
      }>
      <PagedList
        query={viewModel.query}
        items={viewModel.listEntries}
        getKey={entry => entry.player.id}
        header={header}
        empty={empty}
        skeleton={
          <>
            <CardSkeleton height={240} />
            <ListSkeleton rowCount={5} />
          </>
        }
        renderItem={({position, player}) => (
          <PlayerCardRow
            player={player}
            gameType={gameType}
            follows={viewModel.follows}
            hasCityName={scope === 'region'}
            isOwn={player.id === account.id}
            leading={
              <Text variant="bodyStrong" align="center" style={styles.position}>
                {position}
              </Text>
            }
            onPress={() => viewModel.openProfile(player.id)}
          />
        )}
      />
    </Screen>
  );
}

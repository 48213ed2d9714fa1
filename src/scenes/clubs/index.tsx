import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {SectionHeader} from '@/components/SectionHeader';
import {schemaLimits} from '@/data/api/generated/limits';
import {translateMessage} from '@/i18n';

import {ClubRow} from './ClubRow';
import {LocationBanner} from './LocationBanner';
import {useClubsViewModel} from './useClubsViewModel';

export function ClubsScene() {
  const viewModel = useClubsViewModel();
  const {clubs, isSearching} = viewModel;
  const hasClubs = clubs !== undefined && clubs.length > 0;
  const suggestAction = {
    label: translateMessage('clubs.suggest.title'),
    requiresWriteAccess: true,
    onPress: viewModel.openSuggestion,
  };
  return (
    <Screen
      title={translateMessage('clubs.title')}
      isScrollable={false}
      actions={<IconButton icon="plus" {...suggestAction} />}>
      <SearchField
        label={translateMessage('clubs.search')}
        maxLength={schemaLimits.ClubRequest.name.maxLength}
        value={viewModel.searchText}
        onChangeText={viewModel.setSearchText}
      />
      <PagedList
        query={viewModel.query}
        items={clubs}
        getKey={club => club.id}
        renderItem={club => (
          <ClubRow
            club={club}
            isCityShown={club.city.id !== viewModel.ownCityId}
            onPress={() => viewModel.openClub(club)}
          />
        )}
        header={
          <Column gap="md">
            {!isSearching && <LocationBanner {...viewModel.position} />}
            {hasClubs && <SectionHeader title={viewModel.listTitle} />}
          </Column>
        }
        footer={
          hasClubs && (
            <Button
              {...suggestAction}
              variant="link"
              label={translateMessage('clubs.missingClub')}
            />
          )
        }
        empty={
          <EmptyState
            illustration={isSearching ? 'search' : 'map'}
            title={translateMessage(
              isSearching ? 'clubs.noResultsTitle' : 'clubs.emptyTitle',
            )}
            message={translateMessage(
              isSearching ? 'clubs.noResultsMessage' : 'clubs.emptyMessage',
            )}
            action={suggestAction}
          />
        }
      />
    </Screen>
  );
}

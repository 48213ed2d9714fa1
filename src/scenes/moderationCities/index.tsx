import {ActionSheet} from '@/components/ActionSheet';
import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {buildSheetActions} from '@/components/ModerationSheet/actions';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {schemaLimits} from '@/data/api/generated/limits';
import {translateMessage} from '@/i18n';

import {CitySheet} from './CitySheet';
import {describeCity} from './describeCity';
import {
  CITY_ACTIONS,
  useModerationCitiesViewModel,
} from './useModerationCitiesViewModel';

export function ModerationCitiesScene() {
  const {
    query,
    cities,
    searchText,
    setSearchText,
    menuCity,
    setMenuCity,
    change,
    setChange,
  } = useModerationCitiesViewModel();
  return (
    <Screen
      isScrollable={false}
      title={translateMessage('moderation.cities.title')}>
      <SearchField
        label={translateMessage('moderation.cities.search')}
        value={searchText}
        maxLength={schemaLimits.CityEditRequest.name.maxLength}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        items={cities}
        getKey={({city}) => city.id}
        empty={
          <EmptyState
            illustration="map"
            title={translateMessage('moderation.cities.emptyTitle')}
            action={{
              label: translateMessage('common.clearSearch'),
              variant: 'outline',
              onPress: () => setSearchText(''),
            }}
          />
        }
        renderItem={usage => (
          <ListRow
            icon="city-variant-outline"
            title={usage.city.name}
            subtitle={describeCity(usage)}
            onPress={() => setMenuCity(usage.city)}
          />
        )}
      />
      {menuCity && (
        <ActionSheet
          isVisible
          title={menuCity.name}
          actions={buildSheetActions(CITY_ACTIONS, action =>
            setChange({city: menuCity, action}),
          )}
          onClose={() => setMenuCity(undefined)}
        />
      )}
      {change && (
        <CitySheet change={change} onClose={() => setChange(undefined)} />
      )}
    </Screen>
  );
}

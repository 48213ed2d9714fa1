import {useState} from 'react';

import {OptionSheet} from '@/components/OptionSheet';
import {SectionHeader} from '@/components/SectionHeader';
import type {TournamentScope} from '@/data/api';
import {translateMessage} from '@/i18n';

import type {TournamentsViewModel} from './useTournamentsViewModel';

const SCOPES: (TournamentScope | null)[] = [null, 'local', 'regional'];

/** The list's heading, which names the selected area. */
export function AreaFilter({viewModel}: {viewModel: TournamentsViewModel}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {city, scope} = viewModel;
  const areaNames = {
    all: translateMessage('tournaments.areas.all'),
    local: city.name,
    regional: city.region ?? translateMessage('tournaments.regional'),
  };
  return (
    <>
      <SectionHeader
        title={areaNames[scope ?? 'all']}
        action={{
          icon: 'map-marker-outline',
          label: translateMessage('tournaments.areas.label'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={translateMessage('tournaments.areas.label')}
        options={SCOPES.map(value => ({
          value,
          label: areaNames[value ?? 'all'],
          description: translateMessage(
            `tournaments.areas.hints.${value ?? 'all'}`,
          ),
        }))}
        value={scope}
        onChange={viewModel.setScope}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

import {ChipRow} from '@/components/ChipRow';
import {translateMessage} from '@/i18n';

import type {TournamentsViewModel} from './useTournamentsViewModel';

export function AreaFilter({viewModel}: {viewModel: TournamentsViewModel}) {
  const {city} = viewModel;
  return (
    <ChipRow
      label={translateMessage('tournaments.areas.label')}
      options={[
        {value: null, label: translateMessage('tournaments.areas.all')},
        {value: 'local', label: city.name, icon: 'map-marker-outline'},
        {
          value: 'regional',
          label: city.region ?? translateMessage('tournaments.regional'),
          icon: 'map-outline',
        },
      ]}
      value={viewModel.scope}
      onChange={viewModel.setScope}
    />
  );
}

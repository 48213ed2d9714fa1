import {ChipRow} from '@/components/ChipRow';
import {Column} from '@/components/Column';
import {GameTypeFilter} from '@/components/GameTypeFilter';
import type {MatchStatus} from '@/data/api';
import {translateMessage} from '@/i18n';

import type {HistoryFilter} from './historyItems';

export const STATUS_FILTERS: readonly MatchStatus[] = [
  'confirmed',
  'pending_confirmation',
  'scheduled',
  'disputed',
  'voided',
  'cancelled',
];

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (change: HistoryFilter) => void;
}

export function HistoryFilters({filter, onChange}: HistoryFiltersProps) {
  return (
    <Column gap="sm">
      <GameTypeFilter
        value={filter.gameType}
        onChange={gameType => onChange({gameType})}
      />
      <ChipRow
        label={translateMessage('matchHistory.status')}
        options={[
          {value: undefined, label: translateMessage('matchHistory.anyStatus')},
          ...STATUS_FILTERS.map(value => ({
            value,
            label: translateMessage(`matches.status.${value}`),
          })),
        ]}
        value={filter.status}
        onChange={status => onChange({status})}
      />
    </Column>
  );
}

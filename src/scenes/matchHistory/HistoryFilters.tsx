import {ChipRow} from '@/components/ChipRow';
import {Column} from '@/components/Column';
import {GameBall} from '@/components/GameBall';
import type {MatchStatus} from '@/data/api';
import {translateMessage} from '@/i18n';
import {GAME_TYPES} from '@/utils/gameTypes';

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
    <Column>
      <ChipRow
        label={translateMessage('common.game')}
        options={[
          {value: undefined, label: translateMessage('matchHistory.allGames')},
          ...GAME_TYPES.map(value => ({
            value,
            label: translateMessage(`gameTypes.${value}`),
            leading: <GameBall gameType={value} size={16} />,
          })),
        ]}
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

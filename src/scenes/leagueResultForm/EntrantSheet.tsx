import {useState} from 'react';

import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {SearchField} from '@/components/SearchField';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import type {TableRow} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';
import {matchesSearchText} from '@/utils/searchText';

interface EntrantSheetProps {
  rows: readonly TableRow[];
  onPick: (row: TableRow) => void;
  onClose: () => void;
}

// A longer table gets a search field, so that the sheet stays short.
const MAXIMUM_ROW_COUNT = 20;

export function EntrantSheet({rows, onPick, onClose}: EntrantSheetProps) {
  const [searchText, setSearchText] = useState('');
  const matchingRows = rows.filter(({player}) =>
    matchesSearchText(player.displayName, searchText),
  );
  return (
    <Sheet
      isVisible
      title={translateMessage('leagueConsole.entry.choosePlayer')}
      onClose={onClose}>
      {rows.length > MAXIMUM_ROW_COUNT && (
        <SearchField
          label={translateMessage('leagueConsole.players.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matchingRows.length === 0 ? (
        <Text tone="mutedText">
          {translateMessage('leagueConsole.players.noMatches')}
        </Text>
      ) : (
        <ListGroup>
          {matchingRows.slice(0, MAXIMUM_ROW_COUNT).map(row => (
            <PlayerRow
              key={row.player.id}
              player={row.player}
              value={formatOrdinal(row.position)}
              trailing={null}
              onPress={() => {
                onPick(row);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

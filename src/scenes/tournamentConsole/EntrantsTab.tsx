import {useState} from 'react';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListGroup} from '@/components/ListGroup';
import {PagedList} from '@/components/PagedList';
import {SearchField} from '@/components/SearchField';
import {SectionHeader} from '@/components/SectionHeader';
import {SwitchRow} from '@/components/SwitchRow';
import type {Tournament, TournamentEntry} from '@/data/api';
import {translateMessage} from '@/i18n';
import {matchesSearchText} from '@/utils/searchText';

import {CheckInToggle} from './CheckInToggle';
import {EntryRow} from './EntryRow';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

const MAXIMUM_COUNT_WITHOUT_SEARCH = 8;

/** Sorts by final place once there are places, and by name before, as on a list at the door. */
function selectEntries(entries: TournamentEntry[], searchText: string) {
  const getSortPlace = ({finalPlace}: TournamentEntry) =>
    finalPlace ?? entries.length + 1;
  return entries
    .filter(({displayName}) => matchesSearchText(displayName, searchText))
    .sort(
      (first, second) =>
        getSortPlace(first) - getSortPlace(second) ||
        first.displayName.localeCompare(second.displayName),
    );
}

/** Guests are checked in when they are added, so they do not show that check-in has begun. */
function hasAbsentEntrants(
  {isCheckInOpen}: Tournament,
  entries: TournamentEntry[] = [],
) {
  const checkedInEntries = entries.filter(entry => entry.isCheckedIn);
  return (
    checkedInEntries.some(entry => isCheckInOpen || entry.player) &&
    checkedInEntries.length < entries.length
  );
}

function RegistrationHeader({viewModel}: ConsoleProps) {
  const {tournament, commands, setSheet} = viewModel;
  const {id: tournamentId, entrantCount, maxEntrants} = tournament;
  return (
    <>
      <ListGroup>
        <SwitchRow
          requiresWriteAccess
          title={translateMessage('tournamentConsole.entrants.selfCheckIn')}
          subtitle={translateMessage(
            'tournamentConsole.entrants.selfCheckInHint',
          )}
          value={tournament.isCheckInOpen}
          onChange={isOpen =>
            commands.setCheckInOpen.submit({
              tournamentId,
              checkInWindowRequest: {isOpen},
            })
          }
        />
      </ListGroup>
      <SectionHeader
        title={translateMessage('tournamentConsole.entrants.heading', {
          entrantCount,
          maxEntrants,
        })}
        action={{
          label: translateMessage('tournamentConsole.guest.title'),
          icon: 'plus',
          requiresWriteAccess: true,
          isDisabled: entrantCount >= maxEntrants,
          onPress: () => setSheet({name: 'guest'}),
        }}
      />
    </>
  );
}

export function EntrantsTab({viewModel}: ConsoleProps) {
  const {tournament, entriesQuery, setSheet} = viewModel;
  const [searchText, setSearchText] = useState('');
  const entries = entriesQuery.currentData?.items;
  const isRegistering = tournament.status === 'registration';
  const isSearching = searchText !== '';
  const emptyKey = isSearching ? 'noMatch' : 'empty';
  return (
    <PagedList
      query={entriesQuery}
      items={entries && selectEntries(entries, searchText)}
      getKey={entry => entry.id}
      renderItem={entry => (
        <EntryRow
          entry={entry}
          position={
            tournament.status === 'finished' ? entry.finalPlace : undefined
          }
          action={
            isRegistering && <CheckInToggle key={entry.id} entry={entry} />
          }
          onPress={() => setSheet({name: 'entrant', entry})}
        />
      )}
      header={
        <>
          {isRegistering && <RegistrationHeader viewModel={viewModel} />}
          {(isSearching ||
            tournament.entrantCount > MAXIMUM_COUNT_WITHOUT_SEARCH) && (
            <SearchField
              label={translateMessage('tournamentConsole.entrants.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          isCompact
          illustration={isSearching ? 'search' : 'players'}
          title={translateMessage(
            `tournamentConsole.entrants.${emptyKey}.title`,
          )}
          message={translateMessage(
            `tournamentConsole.entrants.${emptyKey}.message`,
          )}
        />
      }
      footer={
        isRegistering &&
        hasAbsentEntrants(tournament, entries) && (
          <Button
            requiresWriteAccess
            variant="danger"
            label={translateMessage('tournamentConsole.absent.action')}
            onPress={() => setSheet({name: 'absent'})}
          />
        )
      }
    />
  );
}

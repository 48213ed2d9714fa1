import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {PagedList} from '@/components/PagedList';
import {Row} from '@/components/Row';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import type {TournamentEntry} from '@/data/api';
import {translateMessage} from '@/i18n';

import {formatSeeding} from './descriptions';
import {EntryRow} from './EntryRow';
import {MINIMUM_ENTRANT_COUNT} from './nextStep';
import {NumberPicker} from './NumberPicker';
import {useStyles} from './styles';
import {useSeeding} from './useSeeding';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

type SeedingMethod = 'reset' | 'shuffle';

const METHOD_ICONS = {
  reset: 'sort-descending',
  shuffle: 'shuffle-variant',
} as const;
const METHODS: SeedingMethod[] = ['reset', 'shuffle'];

export function SeedsTab({viewModel}: ConsoleProps) {
  const styles = useStyles();
  const {tournament, entriesQuery} = viewModel;
  const {id: tournamentId, entrantCount, isSeededManually} = tournament;
  const seeding = useSeeding(tournamentId, entriesQuery.currentData?.items);
  const [movedEntry, setMovedEntry] = useState<TournamentEntry>();
  const [unconfirmedMethod, setUnconfirmedMethod] = useState<SeedingMethod>();

  async function applyMethod(method: SeedingMethod) {
    if (await seeding[method].submit({tournamentId})) {
      setUnconfirmedMethod(undefined);
    }
  }

  function renderRow(entry: TournamentEntry, index: number) {
    const seed = index + 1;
    const name = entry.displayName;
    return (
      <EntryRow
        entry={entry}
        position={seed}
        onPress={() => setMovedEntry(entry)}
        action={
          <View style={styles.seedButtons}>
            <IconButton
              requiresWriteAccess
              icon="chevron-up"
              label={translateMessage('tournamentConsole.seeds.moveUp', {name})}
              isDisabled={seed === 1}
              onPress={() => seeding.moveEntry(entry, seed - 1)}
            />
            <IconButton
              requiresWriteAccess
              icon="chevron-down"
              label={translateMessage('tournamentConsole.seeds.moveDown', {
                name,
              })}
              isDisabled={seed === entrantCount}
              onPress={() => seeding.moveEntry(entry, seed + 1)}
            />
          </View>
        }
      />
    );
  }

  const header = (
    <>
      <Row isWrapping gap="sm" align="stretch">
        {METHODS.map(method => (
          <Button
            isFlexible
            requiresWriteAccess
            key={method}
            variant="outline"
            icon={METHOD_ICONS[method]}
            label={translateMessage(`tournamentConsole.seeds.${method}`)}
            isDisabled={method === 'reset' && !isSeededManually}
            isLoading={seeding[method].isSubmitting}
            onPress={() =>
              isSeededManually
                ? setUnconfirmedMethod(method)
                : applyMethod(method)
            }
          />
        ))}
      </Row>
      <Text variant="small" tone="mutedText">
        {translateMessage('tournamentConsole.seeds.hint', {
          method: formatSeeding(tournament),
        })}
      </Text>
    </>
  );

  return (
    <>
      <PagedList
        query={entriesQuery}
        items={seeding.entries}
        getKey={entry => entry.id}
        renderItem={renderRow}
        header={entrantCount >= MINIMUM_ENTRANT_COUNT && header}
        empty={
          <EmptyState
            illustration="players"
            title={translateMessage('tournamentConsole.entrants.empty.title')}
            message={translateMessage('tournamentConsole.seeds.empty')}
          />
        }
      />
      {movedEntry && (
        <Sheet
          isVisible
          title={movedEntry.displayName}
          message={translateMessage('tournamentConsole.seeds.choose')}
          onClose={() => setMovedEntry(undefined)}>
          <NumberPicker
            label={translateMessage('tournamentConsole.seeds.choose')}
            maximum={entrantCount}
            value={movedEntry.seed}
            onChange={seed => {
              setMovedEntry(undefined);
              seeding.moveEntry(movedEntry, seed);
            }}
          />
        </Sheet>
      )}
      {unconfirmedMethod && (
        <ConfirmSheet
          isVisible
          title={translateMessage('tournamentConsole.seeds.replaceTitle')}
          message={translateMessage('tournamentConsole.seeds.replaceMessage')}
          confirmLabel={translateMessage(
            `tournamentConsole.seeds.${unconfirmedMethod}`,
          )}
          isLoading={seeding[unconfirmedMethod].isSubmitting}
          onConfirm={() => applyMethod(unconfirmedMethod)}
          onClose={() => setUnconfirmedMethod(undefined)}
        />
      )}
    </>
  );
}

import {useState} from 'react';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {Sheet} from '@/components/Sheet';
import {Stepper} from '@/components/Stepper';
import {TextField} from '@/components/TextField';
import {
  useReplacePrizesMutation,
  type Prize,
  type PrizeRequest,
} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface PrizeSheetProps extends ConsoleProps {
  /** Undefined for a new prize. */
  prize?: Prize;
}

const LIMITS = schemaLimits.PrizeRequest;

function findPlaceWithoutPrize(prizes: Prize[]): number {
  const places = prizes.map(prize => prize.place);
  let place = 1;
  while (places.includes(place)) {
    place += 1;
  }
  return place;
}

export function PrizeSheet({viewModel, prize}: PrizeSheetProps) {
  const {tournament, closeSheet} = viewModel;
  const [place, setPlace] = useState(
    prize?.place ?? findPlaceWithoutPrize(tournament.prizes),
  );
  const [description, setDescription] = useState(prize?.description ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const save = useSubmit(
    useReplacePrizesMutation(),
    useCommandOptions(undefined, closeSheet),
  );
  const isBlank = description.trim() === '';

  function replacePrize(replacements: PrizeRequest[]) {
    const otherPrizes = tournament.prizes
      .filter(({id}) => id !== prize?.id)
      .map(other => ({place: other.place, description: other.description}));
    save.submit({
      tournamentId: tournament.id,
      prizesRequest: {prizes: [...otherPrizes, ...replacements]},
    });
  }

  function savePrize() {
    setHasSubmitted(true);
    if (!isBlank) {
      replacePrize([{place, description}]);
    }
  }

  if (isRemoving) {
    return (
      <ConfirmSheet
        isVisible
        isDestructive
        title={translateMessage('tournamentConsole.prizes.removeTitle')}
        message={prize?.description}
        confirmLabel={translateMessage('tournamentConsole.prizes.remove')}
        isLoading={save.isSubmitting}
        onConfirm={() => replacePrize([])}
        onClose={() => setIsRemoving(false)}
      />
    );
  }
  return (
    <Sheet
      isVisible
      isDismissible={description === (prize?.description ?? '')}
      title={translateMessage(
        prize
          ? 'tournamentConsole.prizes.edit'
          : 'tournamentConsole.prizes.add',
      )}
      onClose={closeSheet}>
      <Card>
        <Stepper
          {...LIMITS.place}
          label={translateMessage('tournamentConsole.prizes.place')}
          value={place}
          onChange={setPlace}
        />
      </Card>
      <TextField
        label={translateMessage('tournamentConsole.prizes.description')}
        placeholder={translateMessage('tournamentConsole.prizes.placeholder')}
        error={
          hasSubmitted && isBlank
            ? translateMessage('tournamentConsole.prizes.required')
            : undefined
        }
        maxLength={LIMITS.description.maxLength}
        returnKeyType="done"
        value={description}
        onChangeText={setDescription}
        onSubmitEditing={savePrize}
      />
      <Button
        size="large"
        label={translateMessage('common.save')}
        isLoading={save.isSubmitting}
        onPress={savePrize}
      />
      {prize && (
        <Button
          variant="link"
          label={translateMessage('tournamentConsole.prizes.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Sheet>
  );
}

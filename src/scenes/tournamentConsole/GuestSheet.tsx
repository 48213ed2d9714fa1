import {useState} from 'react';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {TextField} from '@/components/TextField';
import {useAddGuestMutation} from '@/data/api';
import {getFieldErrors} from '@/data/api/errors';
import {schemaLimits} from '@/data/api/generated/limits';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

const {minLength, maxLength} = schemaLimits.GuestRequest.name;

export function GuestSheet({viewModel}: ConsoleProps) {
  const {tournament, closeSheet} = viewModel;
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const addition = useSubmit(useAddGuestMutation(), {
    ...useCommandOptions('tournamentConsole.guest.success', closeSheet),
    onError(error) {
      const message =
        error.code === 'guest_name_taken'
          ? error.message
          : getFieldErrors(error).name;
      setNameError(message);
      return message !== undefined;
    },
  });

  function addGuest() {
    if (name.trim().length < minLength) {
      setNameError(translateMessage('common.tooShort', {count: minLength}));
    } else {
      addition.submit({tournamentId: tournament.id, guestRequest: {name}});
    }
  }

  return (
    <Sheet
      isVisible
      isDismissible={name === ''}
      title={translateMessage('tournamentConsole.guest.title')}
      message={translateMessage('tournamentConsole.guest.message')}
      onClose={closeSheet}>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        label={translateMessage('tournamentConsole.guest.name')}
        maxLength={maxLength}
        error={nameError}
        value={name}
        onChangeText={text => {
          setName(text);
          setNameError(undefined);
        }}
        onSubmitEditing={addGuest}
      />
      <Button
        size="large"
        label={translateMessage('tournamentConsole.guest.action')}
        isLoading={addition.isSubmitting}
        onPress={addGuest}
      />
    </Sheet>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';

import {useUpdateLeagueMutation, type League} from '@/data/api';
import type {ApiError} from '@/data/api/errors';
import {showFieldErrors} from '@/data/api/formErrors';
import {schemaLimits} from '@/data/api/generated/limits';
import {
  createDefaultSettings,
  validateSettings,
} from '@/data/leagues/seasonSettings';
import {useAccount} from '@/data/session/hooks';
import {useAsyncSubmit, useSubmit} from '@/data/useSubmit';
import {createLengthValidator} from '@/data/validators';
import {translateMessage} from '@/i18n';
import type {StackNavigation} from '@/navigation/types';

import {useLeagueCreation, type LeagueValues} from './useLeagueCreation';

export type EditedLeague = Pick<League, 'id' | 'group'>;

export const LEAGUE_LIMITS = schemaLimits.LeagueCreation;

const validateName = createLengthValidator(LEAGUE_LIMITS.name);

/** Edits `league`, or creates a league if it is undefined. */
export function useLeagueFormViewModel(league: EditedLeague | undefined) {
  const navigation = useNavigation<StackNavigation>();
  const cityName = useAccount().city.name;
  const {control, handleSubmit, setError, formState} = useForm<LeagueValues>({
    defaultValues: {
      name: league?.group.name ?? '',
      description: league?.group.description ?? '',
      gameType: league?.group.gameType ?? 'pool',
      divisionCount: league?.group.divisionCount ?? 1,
      settings: createDefaultSettings(),
    },
  });
  const fields = {
    name: useController({
      control,
      name: 'name',
      rules: {validate: validateName},
    }),
    description: useController({control, name: 'description'}),
    gameType: useController({control, name: 'gameType'}),
    divisionCount: useController({control, name: 'divisionCount'}),
    settings: useController({
      control,
      name: 'settings',
      rules: {validate: validateSettings},
    }),
  };

  const onError = (error: ApiError) =>
    showFieldErrors(error, ['name', 'description'], setError);
  const creation = useAsyncSubmit(useLeagueCreation(), {
    successMessage: translateMessage('leagueConsole.form.created'),
    onSuccess: ({id}) => navigation.replace('LeagueConsole', {leagueId: id}),
    onError,
  });
  const update = useSubmit(useUpdateLeagueMutation(), {
    successMessage: translateMessage('leagueConsole.form.saved'),
    onSuccess: () => navigation.goBack(),
    onError,
  });

  return {
    fields,
    cityName,
    isDirty: formState.isDirty,
    isSubmitting: creation.isSubmitting || update.isSubmitting,
    saveLeague: handleSubmit(values => {
      const {name, description, divisionCount} = values;
      const leagueUpdate = {name, description, divisionCount};
      return league
        ? update.submit({leagueId: league.id, leagueUpdate})
        : creation.submit(values);
    }),
  };
}

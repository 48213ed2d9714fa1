import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useController, useForm} from 'react-hook-form';

import {
  useCreateTournamentMutation,
  useUpdateTournamentMutation,
  type ClubSummary,
  type Tournament,
  type TournamentRequest,
} from '@/data/api';
import type {ApiError} from '@/data/api/errors';
import {showFieldErrors} from '@/data/api/formErrors';
import {schemaLimits} from '@/data/api/generated/limits';
import {useClubPicker} from '@/data/clubs/useClubPicker';
import {useAccount} from '@/data/session/hooks';
import {useIdempotentCreation} from '@/data/useIdempotentCreation';
import {useAsyncSubmit, useSubmit} from '@/data/useSubmit';
import {createLengthValidator} from '@/data/validators';
import {translateMessage} from '@/i18n';
import type {StackNavigation} from '@/navigation/types';

type TournamentValues = Required<Omit<TournamentRequest, 'clubId'>> &
  Pick<Tournament, 'club'>;

export const TOURNAMENT_LIMITS = schemaLimits.TournamentRequest;
const DEFAULT_START_HOUR = 19;

function buildDefaultValues(
  tournament: Tournament | undefined,
  initialClub: ClubSummary | undefined,
): TournamentValues {
  const defaultStart = dayjs().add(1, 'day').hour(DEFAULT_START_HOUR);
  return {
    name: tournament?.name ?? '',
    description: tournament?.description ?? '',
    gameType: tournament?.gameType ?? 'pool',
    format: tournament?.format ?? 'single_elim',
    scope: tournament?.scope ?? 'local',
    maxEntrants: tournament?.maxEntrants ?? 16,
    raceTo: tournament?.raceTo ?? 5,
    startsAt:
      tournament?.startsAt ?? defaultStart.startOf('hour').toISOString(),
    club: tournament?.club ?? initialClub ?? null,
  };
}

const validateName = createLengthValidator(TOURNAMENT_LIMITS.name);

/** Edits `tournament`, or creates a tournament at `initialClub` if it is undefined. */
export function useTournamentFormViewModel(
  tournament: Tournament | undefined,
  initialClub: ClubSummary | undefined,
) {
  const navigation = useNavigation<StackNavigation>();
  const {city} = useAccount();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: buildDefaultValues(tournament, initialClub),
  });
  const fields = {
    name: useController({
      control,
      name: 'name',
      rules: {validate: validateName},
    }),
    description: useController({control, name: 'description'}),
    gameType: useController({control, name: 'gameType'}),
    format: useController({control, name: 'format'}),
    scope: useController({control, name: 'scope'}),
    maxEntrants: useController({control, name: 'maxEntrants'}),
    raceTo: useController({control, name: 'raceTo'}),
    startsAt: useController({control, name: 'startsAt'}),
    club: useController({control, name: 'club'}),
  };

  const onError = (error: ApiError) =>
    showFieldErrors(error, ['name', 'description', 'startsAt'], setError);
  const [createTournament] = useCreateTournamentMutation();
  const updateMutation = useUpdateTournamentMutation();
  const [updateTournament] = updateMutation;
  const createOnce = useIdempotentCreation<TournamentRequest, Tournament>({
    create: tournamentCreation =>
      createTournament({tournamentCreation}).unwrap(),
    update: ({id}, tournamentRequest) =>
      updateTournament({tournamentId: id, tournamentRequest}).unwrap(),
  });
  const creation = useAsyncSubmit(createOnce, {
    successMessage: translateMessage('tournamentForm.created'),
    onSuccess: ({id}) =>
      navigation.replace('TournamentConsole', {tournamentId: id}),
    onError,
  });
  const update = useSubmit(updateMutation, {
    successMessage: translateMessage('tournamentForm.saved'),
    onSuccess: () => navigation.goBack(),
    onError,
  });
  const {gameType, format} = formState.dirtyFields;

  return {
    fields,
    clubPicker: useClubPicker(),
    regionName: tournament ? tournament.region : city.region,
    isDrawLocked:
      tournament !== undefined && tournament.status !== 'registration',
    isDraftDiscarded: Boolean(tournament?.hasBracket && (gameType || format)),
    minimumEntrantLimit: Math.max(
      TOURNAMENT_LIMITS.maxEntrants.minimum,
      tournament?.entrantCount ?? 0,
    ),
    isDirty: formState.isDirty,
    isSubmitting: creation.isSubmitting || update.isSubmitting,
    saveTournament: handleSubmit(({club, ...settings}) => {
      const tournamentRequest = {...settings, clubId: club?.id ?? null};
      return tournament
        ? update.submit({tournamentId: tournament.id, tournamentRequest})
        : creation.submit(tournamentRequest);
    }),
  };
}

export interface FormSectionProps {
  viewModel: ReturnType<typeof useTournamentFormViewModel>;
}

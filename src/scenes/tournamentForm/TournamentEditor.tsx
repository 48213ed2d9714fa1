import {Button} from '@/components/Button';
import {ClubField} from '@/components/ClubField';
import {DateTimeField} from '@/components/DateTimeField';
import {DiscardGuard} from '@/components/DiscardGuard';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {ListGroup} from '@/components/ListGroup';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {SwitchRow} from '@/components/SwitchRow';
import {TextField} from '@/components/TextField';
import type {ClubSummary, Tournament} from '@/data/api';
import {translateMessage} from '@/i18n';

import {FormatSection} from './FormatSection';
import {
  TOURNAMENT_LIMITS,
  useTournamentFormViewModel,
  type FormSectionProps,
} from './useTournamentFormViewModel';

interface TournamentEditorProps {
  tournament?: Tournament;
  initialClub?: ClubSummary;
}

function VenueSection({viewModel}: FormSectionProps) {
  const {clubPicker, regionName, isDrawLocked} = viewModel;
  const {startsAt, club, scope} = viewModel.fields;
  return (
    <>
      <SectionHeader title={translateMessage('tournamentForm.venue')} />
      <ListGroup>
        <DateTimeField
          appearance="row"
          mode="datetime"
          label={translateMessage('tournamentForm.startsAt')}
          error={startsAt.fieldState.error?.message}
          minimumDate={isDrawLocked ? undefined : new Date()}
          value={new Date(startsAt.field.value)}
          onChange={date => startsAt.field.onChange(date.toISOString())}
        />
        <ClubField
          appearance="row"
          picker={clubPicker}
          value={club.field.value}
          onChange={club.field.onChange}
        />
        <SwitchRow
          icon="map-outline"
          title={translateMessage('tournamentForm.regional')}
          subtitle={
            regionName
              ? translateMessage('tournamentForm.regionalHint', {
                  region: regionName,
                })
              : translateMessage('tournamentForm.regionalHintUnnamed')
          }
          value={scope.field.value === 'regional'}
          onChange={isRegional =>
            scope.field.onChange(isRegional ? 'regional' : 'local')
          }
        />
      </ListGroup>
    </>
  );
}

export function TournamentEditor({
  tournament,
  initialClub,
}: TournamentEditorProps) {
  const viewModel = useTournamentFormViewModel(tournament, initialClub);
  const {isDirty, isSubmitting} = viewModel;
  const {name, description, gameType} = viewModel.fields;
  return (
    <Screen
      title={translateMessage(
        tournament ? 'tournamentForm.editTitle' : 'tournamentForm.createTitle',
      )}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={translateMessage(
            tournament ? 'common.save' : 'tournamentForm.create',
          )}
          isLoading={isSubmitting}
          onPress={viewModel.saveTournament}
        />
      }>
      <OfflineBanner />
      <GameTypeSelector
        isDisabled={viewModel.isDrawLocked}
        value={gameType.field.value}
        onChange={gameType.field.onChange}
      />
      <TextField
        ref={name.field.ref}
        label={translateMessage('tournamentForm.name')}
        placeholder={translateMessage('tournamentForm.namePlaceholder')}
        error={name.fieldState.error?.message}
        value={name.field.value}
        maxLength={TOURNAMENT_LIMITS.name.maxLength}
        autoCapitalize="words"
        onChangeText={name.field.onChange}
      />
      <VenueSection viewModel={viewModel} />
      <FormatSection viewModel={viewModel} />
      <TextField
        multiline
        label={translateMessage('tournamentForm.description')}
        placeholder={translateMessage('tournamentForm.descriptionPlaceholder')}
        error={description.fieldState.error?.message}
        value={description.field.value}
        maxLength={TOURNAMENT_LIMITS.description.maxLength}
        onChangeText={description.field.onChange}
      />
      <DiscardGuard isActive={isDirty && !isSubmitting} />
    </Screen>
  );
}

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ClubField} from '@/components/ClubField';
import {DateTimeField} from '@/components/DateTimeField';
import {DiscardGuard} from '@/components/DiscardGuard';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {ListGroup} from '@/components/ListGroup';
import {MatchupCard} from '@/components/MatchupCard';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';

import {OpponentCard} from './OpponentCard';
import {getLatestTime} from './proposedTimes';
import {TimeOptions} from './TimeOptions';
import {
  type InviteFormProps,
  useInviteFormViewModel,
} from './useInviteFormViewModel';

interface LabelProps {
  title: string;
  submitLabel: string;
}

export function InviteForm({
  title,
  submitLabel,
  ...props
}: InviteFormProps & LabelProps) {
  const viewModel = useInviteFormViewModel(props);
  const {subject} = props;
  const {gameType, stakes, conflictingInviteId, closedInviteId} = viewModel;
  const currentTime = new Date();
  const footer = (
    <Button
      requiresWriteAccess
      variant="gradient"
      label={submitLabel}
      isLoading={viewModel.isSubmitting}
      isDisabled={(conflictingInviteId ?? closedInviteId) !== undefined}
      onPress={viewModel.sendInvite}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <OfflineBanner />
      {!subject.fixedGameType && (
        <GameTypeSelector value={gameType} onChange={viewModel.setGameType} />
      )}
      <OpponentCard subject={subject} gameType={gameType} />
      {closedInviteId && (
        <Banner
          tone="warning"
          message={translateMessage('invites.form.noLongerOpen')}
          action={{
            label: translateMessage('invites.form.backToInvite'),
            onPress: () => viewModel.returnToInvite(closedInviteId),
          }}
        />
      )}
      {conflictingInviteId && (
        <Banner
          tone="warning"
          message={translateMessage('invites.form.alreadyOpen')}
          action={{
            label: translateMessage('invites.form.viewOpen'),
            onPress: () => viewModel.openInvite(conflictingInviteId),
          }}
        />
      )}
      <SectionHeader title={translateMessage('invites.form.when')} />
      <TimeOptions value={viewModel.time} onChange={viewModel.setTime} />
      <ListGroup>
        <DateTimeField
          appearance="row"
          mode="datetime"
          label={translateMessage('invites.form.exactTime')}
          value={viewModel.time}
          error={viewModel.error}
          minimumDate={currentTime}
          maximumDate={getLatestTime(currentTime)}
          onChange={viewModel.setTime}
        />
        <ClubField
          appearance="row"
          picker={viewModel.clubPicker}
          value={viewModel.club}
          onChange={viewModel.setClub}
        />
      </ListGroup>
      <Text variant="small" tone="mutedText">
        {translateMessage('invites.form.expiryNote')}
      </Text>
      {stakes && <MatchupCard {...stakes} />}
      <DiscardGuard isActive={viewModel.hasUnsentChanges} />
    </Screen>
  );
}

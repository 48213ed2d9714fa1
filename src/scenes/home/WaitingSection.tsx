import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {AvatarPlayer} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {PlayerRow} from '@/components/PlayerRow';
import {ResultActions} from '@/components/ResultActions';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import {
  describeDeadline,
  describeInvite,
  describeProposal,
  describeReport,
} from './descriptions';
import {useStyles} from './styles';
import type {HomeSectionProps} from './useHomeViewModel';

interface RequestCardProps {
  player: AvatarPlayer;
  title: string;
  subtitle: string;
  onPress: () => void;
  children: ReactNode;
}

function RequestCard({children, ...row}: RequestCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.request}>
      <PlayerRow {...row} />
      <View style={styles.requestActions}>{children}</View>
    </View>
  );
}

export function WaitingSection({
  home,
  account,
  resultResponse,
  acceptingInviteId,
  acceptInvite,
  openConfirmation,
  openInvite,
}: HomeSectionProps) {
  const invites = home.invites.filter(invite => invite.toId === account.id);
  if (home.matchesToConfirm.length + invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('home.waiting.title')} />
      {home.matchesToConfirm.map(match => (
        <RequestCard
          key={match.id}
          player={getMatchSides(match, account.id)[1].player}
          title={describeReport(match, account.id)}
          subtitle={describeDeadline(match)}
          onPress={() => openConfirmation(match.id)}>
          <ResultActions matchId={match.id} response={resultResponse} />
        </RequestCard>
      ))}
      {invites.map(invite => (
        <RequestCard
          key={invite.id}
          player={invite.sender}
          title={describeInvite(invite)}
          subtitle={describeProposal(invite)}
          onPress={() => openInvite(invite.id)}>
          <Row isWrapping gap="sm">
            <Button
              isFlexible
              requiresWriteAccess
              variant="outline"
              label={translateMessage('home.waiting.reply')}
              onPress={() => openInvite(invite.id)}
            />
            {!invite.isTimePassed && (
              <Button
                isFlexible
                requiresWriteAccess
                label={translateMessage('home.waiting.accept')}
                isLoading={acceptingInviteId === invite.id}
                onPress={() => acceptInvite(invite.id)}
              />
            )}
          </Row>
        </RequestCard>
      ))}
    </>
  );
}

import {useNavigation} from '@react-navigation/native';

import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {ModerationSheet} from '@/components/ModerationSheet';
import {ACTION_TRAITS} from '@/components/ModerationSheet/actions';
import {RestoreSheet} from '@/components/RestoreSheet';
import {SectionHeader} from '@/components/SectionHeader';
import {VoidPreviewSection} from '@/components/VoidPreviewSection';
import type {CachedMatch} from '@/data/matches/useMatch';
import {useMatchRestoration} from '@/data/moderation/useMatchRestoration';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';

import {useMatchVoiding} from './useMatchVoiding';

/** Void and restore, for a moderator who has no part in the match. */
export function ModerationSection({match}: {match: CachedMatch}) {
  const navigation = useNavigation();
  const account = useAccount();
  const voiding = useMatchVoiding(match);
  const restoration = useMatchRestoration([match]);
  const canRestore = restoration.canRestore(match);

  if (account.role !== 'moderator' || !(canRestore || voiding.canVoid)) {
    return null;
  }
  const availableAction = canRestore ? 'restore_match' : 'void_match';
  const kind = match.status === 'disputed' ? 'dispute' : 'held_match';
  return (
    <>
      <SectionHeader title={translateMessage('moderation.match.title')} />
      <ListGroup>
        {(kind === 'dispute' || match.isUnderReview) && (
          <ListRow
            icon="gavel"
            title={translateMessage('moderation.match.openCase')}
            onPress={() =>
              navigation.navigate(
                'ModerationCase',
                {kind, caseId: match.id},
                {pop: true},
              )
            }
          />
        )}
        <ListRow
          requiresWriteAccess
          icon={ACTION_TRAITS[availableAction].icon}
          tone={ACTION_TRAITS[availableAction].tone}
          title={translateMessage(`moderationActions.${availableAction}.label`)}
          subtitle={translateMessage(
            `moderationActions.${availableAction}.effect`,
          )}
          onPress={() =>
            canRestore ? restoration.open(match) : voiding.setIsOpen(true)
          }
        />
      </ListGroup>
      {voiding.isOpen && (
        <ModerationSheet
          action="void_match"
          isDisabled={voiding.previewQuery.currentData === undefined}
          isLoading={voiding.isSubmitting}
          onSubmit={voiding.submit}
          onClose={() => voiding.setIsOpen(false)}>
          <VoidPreviewSection query={voiding.previewQuery} />
        </ModerationSheet>
      )}
      <RestoreSheet restoration={restoration} />
    </>
  );
}

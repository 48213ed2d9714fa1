import {useNavigation} from '@react-navigation/native';

import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {ModerationSheet} from '@/components/ModerationSheet';
import {ACTION_TRAITS} from '@/components/ModerationSheet/actions';
import {SectionHeader} from '@/components/SectionHeader';
import {VoidPreviewSection} from '@/components/VoidPreviewSection';
import type {CachedMatch} from '@/data/matches/useMatch';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import {canModerateMatch, canVoidMatch} from '@/utils/moderation';

import {useMatchModeration} from './useMatchModeration';

/** Void and restore, for a moderator who has no part in the match. */
export function ModerationSection({match}: {match: CachedMatch}) {
  const navigation = useNavigation();
  const account = useAccount();
  const {action, setAction, isVoid, previewQuery, isSubmitting, submitAction} =
    useMatchModeration(match);
  const canRestore =
    match.status === 'voided' && canModerateMatch(match, account.id);

  if (
    account.role !== 'moderator' ||
    !(canRestore || canVoidMatch(match, account.id))
  ) {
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
          onPress={() => setAction(availableAction)}
        />
      </ListGroup>
      {action && (
        <ModerationSheet
          action={action}
          isDisabled={isVoid && previewQuery.currentData === undefined}
          isLoading={isSubmitting}
          onSubmit={submitAction}
          onClose={() => setAction(undefined)}>
          {isVoid && <VoidPreviewSection query={previewQuery} />}
        </ModerationSheet>
      )}
    </>
  );
}

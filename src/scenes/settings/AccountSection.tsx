import {Banner} from '@/components/Banner';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';

import {DeletionConsequences} from './DeletionConsequences';
import {useAccountActions} from './useAccountActions';

export function AccountSection({email}: {email: string}) {
  const actions = useAccountActions();
  const hasUnsentMatches = actions.unsentMatchCount > 0;
  const losesData = hasUnsentMatches || actions.hasScoreboard;
  const unsentMatchWarning = hasUnsentMatches && (
    <Banner
      tone="warning"
      message={translateMessage('settings.unsentMatches', {
        count: actions.unsentMatchCount,
      })}
    />
  );
  return (
    <>
      <SectionHeader title={translateMessage('settings.account')} />
      <ListGroup>
        <ListRow
          icon="logout"
          title={translateMessage('settings.signOut.label')}
          subtitle={email}
          onPress={() => actions.openSheet('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="negative"
          title={translateMessage('settings.deletion.label')}
          onPress={() => actions.openSheet('deletion')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={actions.visibleSheet === 'signOut'}
        isDestructive={losesData}
        title={translateMessage('settings.signOut.title')}
        message={translateMessage('settings.signOut.message')}
        confirmLabel={translateMessage(
          losesData
            ? 'settings.signOut.confirmAnyway'
            : 'settings.signOut.label',
        )}
        isLoading={actions.isSigningOut}
        onConfirm={actions.signOut}
        onClose={actions.closeSheet}>
        {unsentMatchWarning}
        {actions.hasScoreboard && (
          <Banner
            tone="warning"
            message={translateMessage('settings.signOut.unfinishedScore')}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isDestructive
        isVisible={actions.visibleSheet === 'deletion'}
        title={translateMessage('settings.deletion.title')}
        message={translateMessage('settings.deletion.message')}
        confirmLabel={translateMessage('settings.deletion.confirm')}
        cancelLabel={translateMessage('settings.deletion.cancel')}
        isLoading={actions.isDeleting}
        onConfirm={actions.requestDeletion}
        onClose={actions.closeSheet}>
        {unsentMatchWarning}
        <DeletionConsequences />
      </ConfirmSheet>
    </>
  );
}

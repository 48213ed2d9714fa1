import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {PlayerRow} from '@/components/PlayerRow';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {useLegalPages} from '@/data/useLegalPages';
import {translateMessage} from '@/i18n';

import {AccountSection} from './AccountSection';
import {AppearanceSection} from './AppearanceSection';
import {NotificationSection} from './NotificationSection';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene() {
  const {
    account,
    exportData,
    isExporting,
    openProfileForm,
    openBlockedPlayers,
  } = useSettingsViewModel();
  const {openTerms, openPrivacyPolicy} = useLegalPages();
  return (
    <Screen title={translateMessage('settings.title')}>
      <ListGroup>
        <PlayerRow
          requiresWriteAccess
          player={account}
          subtitle={translateMessage('settings.profileHint')}
          onPress={openProfileForm}
        />
      </ListGroup>
      <AppearanceSection />
      <NotificationSection />

      <SectionHeader title={translateMessage('settings.privacy.title')} />
      <ListGroup>
        <ListRow
          icon="account-cancel-outline"
          title={translateMessage('settings.privacy.blockedPlayers')}
          onPress={openBlockedPlayers}
        />
        <ListRow
          icon="tray-arrow-up"
          title={translateMessage('settings.privacy.export')}
          subtitle={translateMessage(
            isExporting
              ? 'settings.privacy.exporting'
              : 'settings.privacy.exportHint',
          )}
          isDisabled={isExporting}
          onPress={exportData}
        />
        <ListRow
          icon="shield-lock-outline"
          title={translateMessage('settings.privacy.policy')}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          icon="file-document-outline"
          title={translateMessage('settings.privacy.terms')}
          onPress={openTerms}
        />
      </ListGroup>

      <AccountSection email={account.email} />
    </Screen>
  );
}

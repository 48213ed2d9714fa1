import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';

import {useLazyExportAccountDataQuery} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import {useAsyncSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {useServices} from '@/services';

export function useSettingsViewModel() {
  const navigation = useNavigation();
  const {shareSheet} = useServices();
  const [fetchAccountData] = useLazyExportAccountDataQuery();

  const dataExport = useAsyncSubmit<void, void>(async () => {
    const accountData = await fetchAccountData().unwrap();
    await shareSheet.shareFile({
      title: translateMessage('settings.privacy.exportTitle'),
      fileName: `cueline-${dayjs().format('YYYY-MM-DD')}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(accountData, null, 2),
    });
  });

  return {
    account: useAccount(),
    exportData: () => dataExport.submit(),
    isExporting: dataExport.isSubmitting,
    openProfileForm: () => navigation.navigate('EditProfile'),
    openBlockedPlayers: () => navigation.navigate('BlockedPlayers'),
  };
}

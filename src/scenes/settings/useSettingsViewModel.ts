import {useNavigation} from '@react-navigation/native';

import {api} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import {useAppDispatch} from '@/data/store/hooks';
import {useAsyncSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {useServices} from '@/services';
import {formatIsoDate} from '@/utils/isoDates';

export function useSettingsViewModel() {
  const navigation = useNavigation();
  const {shareSheet} = useServices();
  const dispatch = useAppDispatch();

  const dataExport = useAsyncSubmit<void, void>(async () => {
    // A subscription would download the export again on every return to the foreground.
    const accountData = await dispatch(
      api.endpoints.exportAccountData.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
    await shareSheet.shareFile({
      title: translateMessage('settings.privacy.exportTitle'),
      fileName: `cueline-${formatIsoDate(new Date())}.json`,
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

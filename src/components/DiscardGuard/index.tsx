import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';

import {translateMessage} from '@/i18n';

import {ConfirmSheet} from '../ConfirmSheet';

/** Asks before the screen is left while `isActive`, by any back gesture or button. */
export function DiscardGuard({isActive}: {isActive: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      title={translateMessage('common.discard.title')}
      message={translateMessage('common.discard.message')}
      confirmLabel={translateMessage('common.discard.confirm')}
      cancelLabel={translateMessage('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}

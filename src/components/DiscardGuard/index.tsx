import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';

import {DiscardSheet} from '../DiscardSheet';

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
    <DiscardSheet
      isVisible={blockedAction !== null}
      onDiscard={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}

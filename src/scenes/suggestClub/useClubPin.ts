import {useState} from 'react';

import {translateMessage} from '@/i18n';
import {useServices, type Coordinates} from '@/services';
import {showErrorToast} from '@/services/toasts';

/** The optional position of a suggested club, which is where the player is now. */
export function useClubPin() {
  const {location} = useServices();
  const [coordinates, setCoordinates] = useState<Coordinates>();
  const [isLocating, setIsLocating] = useState(false);

  async function setPinned(isPinned: boolean) {
    if (!isPinned) {
      setCoordinates(undefined);
      return;
    }
    setIsLocating(true);
    const result = await location.getCurrentLocation();
    setIsLocating(false);
    if (result.status === 'located') {
      setCoordinates(result.coordinates);
    } else {
      showErrorToast(
        translateMessage(
          result.status === 'denied'
            ? 'clubs.suggest.pinDenied'
            : 'clubs.locationUnavailable',
        ),
      );
    }
  }

  const hint = coordinates ? 'clubs.suggest.pinned' : 'clubs.suggest.pinHint';
  return {
    coordinates,
    isLocating,
    hint: translateMessage(isLocating ? 'clubs.suggest.pinLocating' : hint),
    setPinned,
  };
}

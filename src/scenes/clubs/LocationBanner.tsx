import {Banner} from '@/components/Banner';
import {translateMessage} from '@/i18n';

import type {Position} from './usePosition';

export function LocationBanner({result, locate, openSettings}: Position) {
  switch (result?.status) {
    case 'located':
      return null;
    case 'denied':
      return (
        <Banner
          icon="map-marker-off-outline"
          message={translateMessage('clubs.locationDenied')}
          action={{
            label: translateMessage('clubs.openSettings'),
            onPress: openSettings,
          }}
        />
      );
    case 'unavailable':
      return (
        <Banner
          icon="crosshairs-question"
          message={translateMessage('clubs.locationUnavailable')}
          action={{label: translateMessage('common.retry'), onPress: locate}}
        />
      );
    default:
      return (
        <Banner
          icon="crosshairs-gps"
          message={translateMessage('clubs.locating')}
        />
      );
  }
}

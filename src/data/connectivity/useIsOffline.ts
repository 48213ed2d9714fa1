import {useAppSelector} from '../store/hooks';
import {selectIsOffline} from './connectivitySlice';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

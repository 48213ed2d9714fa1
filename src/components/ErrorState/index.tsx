import {translateMessage} from '@/i18n';

import {useAppStatus} from '../AppStatus';
import {EmptyState} from '../EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  message = translateMessage('common.loadError.message'),
  onRetry,
}: ErrorStateProps) {
  const {isOffline} = useAppStatus();
  const action = {
    label: translateMessage('common.retry'),
    icon: 'refresh' as const,
    onPress: onRetry,
  };
  return isOffline ? (
    <EmptyState
      illustration="offline"
      title={translateMessage('common.loadError.offlineTitle')}
      message={translateMessage('common.loadError.offlineMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      illustration="pocket"
      title={translateMessage('common.loadError.title')}
      message={message}
      action={action}
    />
  );
}

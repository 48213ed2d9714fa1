import dayjs from 'dayjs';

import {formatDate, formatTime, translateMessage} from '@/i18n';

import {useAppStatus} from '../AppStatus';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Text} from '../Text';
import {useStyles} from './styles';

/** Marks cached content; `syncedAt` is in milliseconds since the epoch. */
export function SyncLabel({syncedAt}: {syncedAt: number | undefined}) {
  const styles = useStyles();
  const {isOffline} = useAppStatus();
  if (syncedAt === undefined) {
    return null;
  }
  const time = dayjs().isSame(syncedAt, 'day')
    ? formatTime(syncedAt)
    : `${formatDate(syncedAt)}, ${formatTime(syncedAt)}`;
  return (
    <Row role="status" gap="xs" justify="center">
      <Icon name="cloud-off-outline" size={16} tone="gold" />
      <Text variant="small" tone="gold" style={styles.text}>
        {translateMessage(
          isOffline ? 'common.sync.offline' : 'common.sync.failed',
          {time},
        )}
      </Text>
    </Row>
  );
}

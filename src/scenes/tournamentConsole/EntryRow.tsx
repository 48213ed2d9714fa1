import {EntrantAvatar} from '@/components/EntrantAvatar';
import {ListRow, type ListRowProps} from '@/components/ListRow';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {TournamentEntry} from '@/data/api';

import {formatEntryDetail} from './descriptions';
import {useStyles} from './styles';

interface EntryRowProps extends Pick<
  ListRowProps,
  'action' | 'onPress' | 'value'
> {
  entry: TournamentEntry;
  /** The seed or the final place. */
  position?: number | null;
}

export function EntryRow({entry, position, ...rowProps}: EntryRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      title={entry.displayName}
      subtitle={formatEntryDetail(entry)}
      tone={entry.isWithdrawn ? 'mutedText' : undefined}
      leading={
        <Row gap="sm">
          {position !== undefined && (
            <Text variant="bodyStrong" align="center" style={styles.position}>
              {position}
            </Text>
          )}
          <EntrantAvatar entrant={entry} size={34} />
        </Row>
      }
    />
  );
}

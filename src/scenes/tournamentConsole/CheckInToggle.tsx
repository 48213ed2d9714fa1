import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {useSetCheckedInMutation, type TournamentEntry} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';
import {useEntriesCache} from './useEntriesCache';

/** Has a request of its own, so that several entrants can be checked in without waiting. */
export function CheckInToggle({entry}: {entry: TournamentEntry}) {
  const styles = useStyles();
  const {id: entryId, tournamentId} = entry;
  const storeEntries = useEntriesCache(tournamentId);
  const {submit, pendingArg} = useSubmit(useSetCheckedInMutation(), {
    onSuccess: changedEntry => storeEntries([changedEntry]),
  });
  const {isCheckedIn} = pendingArg?.checkInRequest ?? entry;
  return (
    <Touchable
      requiresWriteAccess
      role="checkbox"
      aria-checked={isCheckedIn}
      aria-label={translateMessage('tournamentConsole.entrants.checkIn', {
        name: entry.displayName,
      })}
      onPress={() =>
        submit({
          tournamentId,
          entryId,
          checkInRequest: {isCheckedIn: !isCheckedIn},
        })
      }
      style={styles.checkIn}>
      <Icon
        name={isCheckedIn ? 'check-circle' : 'circle-outline'}
        size={28}
        tone={isCheckedIn ? 'positive' : 'mutedText'}
      />
    </Touchable>
  );
}

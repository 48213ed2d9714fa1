import type {IconName} from '@/components/Icon';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {RatingDelta} from '@/components/RatingDelta';
import {SectionHeader} from '@/components/SectionHeader';
import type {ReputationReason, ReputationTotal} from '@/data/api';
import {formatSignedNumber, translateMessage} from '@/i18n';

const REASON_ICONS: Record<ReputationReason, IconName> = {
  match_played: 'handshake-outline',
  dispute_upheld: 'scale-balance',
  report_actioned: 'flag-outline',
};

export function BreakdownSection({totals}: {totals: ReputationTotal[]}) {
  return (
    <>
      <SectionHeader title={translateMessage('reputation.breakdown')} />
      <ListGroup>
        {totals.map(({reason, entryCount, pointsPerEntry, points}) => (
          <ListRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={translateMessage(`reputation.totals.${reason}`)}
            subtitle={translateMessage(
              entryCount > 0 ? 'reputation.calculation' : 'reputation.perEntry',
              {
                entryCount,
                points: formatSignedNumber(pointsPerEntry),
              },
            )}
            trailing={<RatingDelta variant="heading" value={points} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

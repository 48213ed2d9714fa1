import {Banner} from '@/components/Banner';
import {formatDateTime, translateMessage} from '@/i18n';
import {formatSeasonName} from '@/i18n/seasons';

import type {LeagueSectionProps} from './useLeagueDetailViewModel';

/** Says why the table has no Join or Challenge buttons, if the reason is not evident. */
export function SeasonNotice({league, viewModel}: LeagueSectionProps) {
  const {group, season, ownSeason, joinSeason} = league;
  if (group.isCancelled) {
    return <Banner message={translateMessage('leagues.notices.cancelled')} />;
  }
  if (season.status === 'closed') {
    const action = {
      label: translateMessage('leagues.notices.showCurrent'),
      onPress: ownSeason
        ? () => viewModel.showSeason(ownSeason)
        : viewModel.showCurrentSeason,
    };
    const hasNextSeason = ownSeason || season.division <= group.divisionCount;
    return (
      <Banner
        icon="flag-checkered"
        message={translateMessage('leagues.notices.closed')}
        action={hasNextSeason ? action : undefined}
      />
    );
  }
  if (!ownSeason && !joinSeason) {
    return <Banner message={translateMessage('leagues.notices.removed')} />;
  }
  if (ownSeason && ownSeason.number !== season.number) {
    return (
      <Banner
        message={translateMessage('leagues.notices.playsElsewhere', {
          season: formatSeasonName(ownSeason, group.divisionCount),
        })}
        action={{
          label: translateMessage('leagues.notices.showOwnTable'),
          onPress: () => viewModel.showSeason(ownSeason),
        }}
      />
    );
  }
  if (season.status === 'open') {
    return <Banner message={translateMessage('leagues.notices.open')} />;
  }
  return season.acceptsChallenges ? null : (
    <Banner
      tone="warning"
      icon="clock-outline"
      message={translateMessage('leagues.notices.awaitingResults', {
        time: formatDateTime(season.autoClosesAt),
      })}
    />
  );
}

import {Banner} from '@/components/Banner';
import {ListGroup} from '@/components/ListGroup';
import {MatchRow} from '@/components/MatchRow';
import {SectionHeader} from '@/components/SectionHeader';
import type {Stats} from '@/data/api';
import {translateMessage} from '@/i18n';

import {BestWinSection} from './BestWinSection';
import {MonthsSection} from './MonthsSection';
import {RecordCard} from './RecordCard';
import {RivalsSection} from './RivalsSection';
import {StatTiles} from './StatTiles';
import {TrendCard} from './TrendCard';
import type {StatsViewModel} from './useStatsViewModel';

export function StatsSections({
  stats,
  accountId,
  recentMatches,
  openHistory,
  openMatch,
  openPlayer,
}: StatsViewModel & {stats: Stats}) {
  return (
    <>
      <TrendCard rating={stats.rating} trends={stats.trends} />
      {stats.matchesUntilSettled > 0 && (
        <Banner
          icon="timer-sand"
          title={translateMessage('stats.settling')}
          message={translateMessage('stats.settlingMessage', {
            count: stats.matchesUntilSettled,
          })}
        />
      )}
      <RecordCard stats={stats} />
      <StatTiles stats={stats} />
      {recentMatches.length > 0 && (
        <>
          <SectionHeader
            title={translateMessage('stats.recent')}
            action={{
              label: translateMessage('stats.history'),
              onPress: openHistory,
            }}
          />
          <ListGroup>
            {recentMatches.map(match => (
              <MatchRow
                key={match.id}
                match={match}
                playerId={accountId}
                onPress={() => openMatch(match.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {stats.bestWin && (
        <BestWinSection
          match={stats.bestWin}
          accountId={accountId}
          onOpen={openMatch}
        />
      )}
      <MonthsSection months={stats.months} />
      <RivalsSection rivals={stats.rivals} onOpen={openPlayer} />
    </>
  );
}

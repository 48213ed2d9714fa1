import type {LeagueSummary} from '@/data/api';
import {translateMessage} from '@/i18n';
import {formatSeasonName, formatSeasonStatus} from '@/i18n/seasons';

import {Card} from '../Card';
import {Icon} from '../Icon';
import {CHANGE_APPEARANCES} from '../LeagueTableRow/movements';
import {Row} from '../Row';
import {EventSummary} from '../EventSummary';
import {Tag} from '../Tag';

interface LeagueCardProps {
  league: LeagueSummary;
  onPress: () => void;
}

function describeLeague({group, season, ownRow}: LeagueSummary): string {
  if (season && ownRow) {
    return formatSeasonName(season, group.divisionCount);
  }
  const game = translateMessage(`gameTypes.${group.gameType}`);
  const count = group.divisionCount;
  return count > 1
    ? `${game} · ${translateMessage('leagues.divisionCount', {count})}`
    : game;
}

export function LeagueCard({league, onPress}: LeagueCardProps) {
  const {group, season, playerCount} = league;
  const ownRow = season?.status === 'running' ? league.ownRow : null;
  return (
    <Card onPress={onPress}>
      <EventSummary
        gameType={group.gameType}
        title={group.name}
        subtitle={describeLeague(league)}
        ownPosition={ownRow?.position}
        trailing={!ownRow && <Icon name="chevron-right" tone="mutedText" />}
      />
      <Row gap="sm" isWrapping>
        {season ? (
          <>
            <Tag icon="calendar" label={formatSeasonStatus(season)} />
            <Tag
              icon="account-multiple"
              label={translateMessage('leagues.playerCount', {
                count: playerCount,
              })}
            />
          </>
        ) : (
          <Tag
            icon="flag-checkered"
            label={translateMessage('leagues.status.cancelled')}
          />
        )}
        {ownRow && ownRow.movement !== 'stayed' && (
          <Tag
            {...CHANGE_APPEARANCES[ownRow.movement]}
            label={translateMessage(`leagues.zone.${ownRow.movement}`)}
          />
        )}
      </Row>
    </Card>
  );
}

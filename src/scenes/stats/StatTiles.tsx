import {Row} from '@/components/Row';
import {StatTile} from '@/components/StatTile';
import type {Stats} from '@/data/api';
import {formatSignedNumber, translateMessage} from '@/i18n';

/** `streak` is negative for a run of losses. */
function formatStreak(streak: number): string {
  return translateMessage(streak < 0 ? 'stats.losses' : 'stats.wins', {
    count: Math.abs(streak),
  });
}

export function StatTiles({stats}: {stats: Stats}) {
  return (
    <>
      <Row isWrapping align="stretch">
        <StatTile
          label={translateMessage('stats.matches')}
          value={stats.wins + stats.losses}
        />
        <StatTile
          label={translateMessage('stats.frames')}
          value={formatSignedNumber(stats.frameDifference)}
        />
        <StatTile
          label={translateMessage('stats.peak')}
          value={stats.peakRating}
          tone="gold"
        />
      </Row>
      <Row isWrapping align="stretch">
        <StatTile
          label={translateMessage('stats.streak')}
          value={formatStreak(stats.currentStreak)}
        />
        <StatTile
          label={translateMessage('stats.bestStreak')}
          value={formatStreak(stats.bestStreak)}
        />
      </Row>
    </>
  );
}

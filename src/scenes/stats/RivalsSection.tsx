import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {Rival} from '@/data/api';
import {formatScore, translateMessage, type MessageKey} from '@/i18n';
import type {Tone} from '@/theme';

interface RivalsSectionProps {
  rivals: Rival[];
  onOpen: (playerId: string) => void;
}

function getStanding({wins, losses}: Rival): {key: MessageKey; tone: Tone} {
  if (wins === losses) {
    return {key: 'stats.level', tone: 'text'};
  }
  return wins > losses
    ? {key: 'stats.leading', tone: 'positive'}
    : {key: 'stats.trailing', tone: 'negative'};
}

export function RivalsSection({rivals, onOpen}: RivalsSectionProps) {
  if (rivals.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('stats.headToHead')} />
      <ListGroup>
        {rivals.map(rival => {
          const {player, wins, losses} = rival;
          const {key, tone} = getStanding(rival);
          return (
            <PlayerRow
              key={player.id}
              player={player}
              subtitle={translateMessage(key)}
              trailing={
                <Text variant="heading" tone={tone}>
                  {formatScore(wins, losses)}
                </Text>
              }
              onPress={player.isDeleted ? undefined : () => onOpen(player.id)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

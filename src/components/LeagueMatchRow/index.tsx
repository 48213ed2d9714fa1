import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Match, PlayerSummary} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';

import {Avatar} from '../Avatar';
import {FittedText} from '../FittedText';
import {Row} from '../Row';
import {Tag} from '../Tag';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface LeagueMatchRowProps {
  match: Match;
  onPress?: () => void;
  /** A control under the score. Use it without `onPress`. */
  action?: ReactNode;
}

interface PlayerLineProps {
  player: PlayerSummary;
  frames: number | null;
  winnerId: string | null;
}

const STATUS_TAGS = [
  {status: 'scheduled', key: 'scheduled', tone: 'mutedText'},
  {status: 'pending_confirmation', key: 'pending', tone: 'gold'},
  {status: 'disputed', key: 'disputed', tone: 'negative'},
] as const;

function PlayerLine({player, frames, winnerId}: PlayerLineProps) {
  const styles = useStyles();
  const isLoser = winnerId !== null && winnerId !== player.id;
  const tone = isLoser ? 'mutedText' : 'text';
  return (
    <Row gap="sm">
      <Avatar player={player} size={26} />
      <FittedText
        variant={isLoser ? 'body' : 'bodyStrong'}
        tone={tone}
        style={styles.name}>
        {player.displayName}
      </FittedText>
      <Text variant="heading" tone={tone}>
        {frames}
      </Text>
    </Row>
  );
}

/** A match as someone who did not play it sees it. */
export function LeagueMatchRow({match, onPress, action}: LeagueMatchRowProps) {
  const styles = useStyles();
  const tag = STATUS_TAGS.find(({status}) => status === match.status);
  const {winnerId} = match;
  const content = (
    <>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="small" tone="mutedText">
          {formatDateTime(match.playedAt)}
        </Text>
        {tag && (
          <Tag
            label={translateMessage(`leagues.matches.${tag.key}`)}
            tone={tag.tone}
          />
        )}
      </Row>
      <PlayerLine
        player={match.playerA}
        frames={match.framesA}
        winnerId={winnerId}
      />
      <PlayerLine
        player={match.playerB}
        frames={match.framesB}
        winnerId={winnerId}
      />
      {action}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

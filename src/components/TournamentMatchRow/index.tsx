import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {TournamentMatch} from '@/data/api';
import {translateMessage} from '@/i18n';
import {describeMatch, formatSideName} from '@/i18n/brackets';
import {getScoredSides, hasEntrant, type ScoredSide} from '@/utils/brackets';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {EntrantAvatar} from '../EntrantAvatar';
import {FittedText} from '../FittedText';
import {Icon} from '../Icon';
import {MatchStatusLine} from '../MatchStatusLine';
import {Row} from '../Row';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface TournamentMatchRowProps {
  match: TournamentMatch;
  roundName?: string;
  ownEntryId?: string;
  onPress?: (match: TournamentMatch) => void;
  /** A control of its own, outside the row's press area. */
  action?: ReactNode;
}

function SideLine({side, frameCount, outcome}: ScoredSide) {
  const styles = useStyles();
  const isMuted = side.entrant === null || outcome === 'lost';
  const tone = isMuted ? 'mutedText' : 'text';
  return (
    <Row gap="sm">
      <EntrantAvatar entrant={side.entrant} size={26} />
      <FittedText
        variant={isMuted ? 'body' : 'bodyStrong'}
        tone={tone}

        style={styles.flexible}>
        {formatSideName(side)}
      </FittedText>
      {outcome === 'won' && <Icon name="check" size={16} tone="positive" />}
      {frameCount !== null && (
        <Text variant="heading" tone={tone}>
          {frameCount}
        </Text>
      )}
    </Row>
  );
}

export function TournamentMatchRow({
  match,
  roundName,
  ownEntryId,
  onPress,
  action,
}: TournamentMatchRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, !isLargeText && styles.flexible];
  const [sideA, sideB] = getScoredSides(match);
  const matchName = translateMessage('brackets.match', {number: match.number});
  const content = (
    <>
      <MatchStatusLine
        isWrapping
        match={match}
        detail={roundName ? `${roundName} · ${matchName}` : matchName}
      />
      <SideLine {...sideA} />
      <SideLine {...sideB} />
    </>
  );
  return (
    <View
      style={[
        isLargeText ? styles.column : styles.row,
        hasEntrant(match, ownEntryId) && styles.ownRow,
      ]}>
      {onPress ? (
        <Touchable
          aria-label={describeMatch(match)}
          onPress={() => onPress(match)}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(action) && (
        <View style={isLargeText && styles.stackedAction}>{action}</View>
      )}
    </View>
  );
}

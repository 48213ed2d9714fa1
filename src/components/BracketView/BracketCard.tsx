import {memo, useState} from 'react';
import {View} from 'react-native';
import Animated, {FadeInLeft} from 'react-native-reanimated';

import type {TournamentMatch} from '@/data/api';
import {translateMessage} from '@/i18n';
import {describeMatch, formatSideName} from '@/i18n/brackets';
import {
  getScoredSides,
  hasEntrant,
  isMatchInProgress,
  isMatchOpen,
  type ScoredSide,
} from '@/utils/brackets';

import {Icon} from '../Icon';
import {MatchStatusLine} from '../MatchStatusLine';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Connector} from './Connector';
import {MAXIMUM_FONT_SCALE, type CardPlacement} from './geometry';
import {useStyles} from './styles';

interface BracketCardProps extends CardPlacement {
  width: number;
  /** True if the previous round is off the screen, to the left of this card. */
  hasHiddenSource: boolean;
  ownEntryId?: string;
  onPress: (match: TournamentMatch) => void;
}

const TEXT_LIMITS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAXIMUM_FONT_SCALE,
};

/** A narrower card has no room for both the table and the match number. */
const FULL_STATUS_WIDTH = 150;

// Reanimated skips it when the system asks for reduced motion.
const ADVANCE_ANIMATION = FadeInLeft.duration(450);

function SideLine({
  side,
  frameCount,
  outcome,
  ownEntryId,
}: ScoredSide & {ownEntryId?: string}) {
  const styles = useStyles();
  const {entrant} = side;
  const [initialEntryId] = useState(entrant?.id);
  const hasAdvanced = entrant !== null && entrant.id !== initialEntryId;
  const isOwn = entrant !== null && entrant.id === ownEntryId;
  const isMuted = entrant === null || outcome === 'lost';
  const tone = isMuted ? 'mutedText' : 'text';
  return (
    <Animated.View
      key={entrant?.id}
      entering={hasAdvanced ? ADVANCE_ANIMATION : undefined}
      style={[styles.side, isOwn && styles.ownSide]}>
      <Text
        {...TEXT_LIMITS}
        variant="caption"
        tone="mutedText"
        align="center"
        style={styles.seed}>
        {entrant?.seed}
      </Text>
      <Text
        {...TEXT_LIMITS}
        variant={isMuted ? 'small' : 'smallStrong'}
        tone={tone}
        style={styles.name}>
        {formatSideName(side)}
      </Text>
      {frameCount !== null && (
        <Text {...TEXT_LIMITS} variant="smallStrong" tone={tone}>
          {frameCount}
        </Text>
      )}
      {frameCount === null && outcome === 'won' && (
        <Icon name="check" size={14} tone="positive" />
      )}
    </Animated.View>
  );
}

/** Every prop is a primitive or keeps its identity, so an update re-renders only its own matches. */
export const BracketCard = memo(function BracketCardContent({
  match,
  left,
  top,
  width,
  nextOffset,
  hasHiddenSource,
  ownEntryId,
  onPress,
}: BracketCardProps) {
  const styles = useStyles();
  const [sideA, sideB] = getScoredSides(match);
  const isOwnOpenMatch = hasEntrant(match, ownEntryId) && isMatchOpen(match);
  const isNumberShown = !isMatchInProgress(match) || width >= FULL_STATUS_WIDTH;
  return (
    <>
      {hasHiddenSource && (
        <View
          style={[styles.line, styles.straightLine, styles.sourceLine, {top}]}
        />
      )}
      {nextOffset !== null && (
        <Connector
          left={left + width}
          cardTop={top}
          offset={nextOffset}
          isHighlighted={match.winnerEntryId === ownEntryId}
        />
      )}
      <Touchable
        aria-label={describeMatch(match)}
        onPress={() => onPress(match)}
        style={[
          styles.card,
          isOwnOpenMatch && styles.ownCard,
          {left, top, width},
        ]}>
        <View style={styles.status}>
          <MatchStatusLine
            {...TEXT_LIMITS}
            match={match}
            detail={
              isNumberShown
                ? translateMessage('brackets.matchNumber', {
                    number: match.number,
                  })
                : ''
            }
          />
        </View>
        <SideLine {...sideA} ownEntryId={ownEntryId} />
        <SideLine {...sideB} ownEntryId={ownEntryId} />
      </Touchable>
    </>
  );
});

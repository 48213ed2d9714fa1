import type {ReactNode} from 'react';

import {formatOrdinal, translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {Column} from '../Column';
import {FittedText} from '../FittedText';
import {GameBall} from '../GameBall';
import {Row} from '../Row';
import {Text} from '../Text';

interface EventSummaryProps {
  gameType: GameType;
  title: string;
  subtitle: string;
  /** The viewer's position in the table. */
  ownPosition?: number;
  trailing?: ReactNode;
}

/** The first line of the card of a league, a season or a tournament. */
export function EventSummary({
  gameType,
  title,
  subtitle,
  ownPosition,
  trailing,
}: EventSummaryProps) {
  const isLargeText = useIsLargeText();
  const standing = ownPosition !== undefined && (
    <>
      <Text variant="small" tone="mutedText">
        {translateMessage('common.you')}
      </Text>
      <Text variant="number" tone="gold">
        {formatOrdinal(ownPosition)}
      </Text>
    </>
  );
  return (
    <Row>
      <GameBall gameType={gameType} size={40} />
      <Column isFlexible>
        <FittedText variant="heading">{title}</FittedText>
        <Text variant="small" tone="mutedText">
          {subtitle}
        </Text>
        {standing && isLargeText && (
          <Row gap="sm" align="baseline">
            {standing}
          </Row>
        )}
      </Column>
      {standing && !isLargeText && <Column align="flex-end">{standing}</Column>}
      {trailing}
    </Row>
  );
}

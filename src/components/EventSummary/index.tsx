import type {ReactNode} from 'react';

import {formatOrdinal, translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';

import {Column} from '../Column';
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
  return (
    <Row>
      <GameBall gameType={gameType} size={40} />
      <Column isFlexible>
        <Text variant="heading">{title}</Text>
        <Text variant="small" tone="mutedText">
          {subtitle}
        </Text>
      </Column>
      {ownPosition !== undefined && (
        <Column align="flex-end">
          <Text variant="small" tone="mutedText">
            {translateMessage('common.you')}
          </Text>
          <Text variant="number" tone="gold">
            {formatOrdinal(ownPosition)}
          </Text>
        </Column>
      )}
      {trailing}
    </Row>
  );
}

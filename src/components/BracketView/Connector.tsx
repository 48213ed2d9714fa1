import {View} from 'react-native';

import {CARD_HEIGHT, COLUMN_GAP} from './geometry';
import {LINE_WIDTH, useStyles} from './styles';

interface ConnectorProps {
  left: number;
  cardTop: number;
  /** The vertical distance to the next card; positive is down. */
  offset: number;
  isHighlighted: boolean;
}

/** The line from a card to the card in which its winner plays. */
export function Connector({
  left,
  cardTop,
  offset,
  isHighlighted,
}: ConnectorProps) {
  const styles = useStyles();
  const startTop = cardTop + (CARD_HEIGHT - LINE_WIDTH) / 2;
  const lineStyle = [styles.line, isHighlighted && styles.highlightedLine];
  if (offset === 0) {
    const frame = {left, top: startTop, width: COLUMN_GAP};
    return <View style={[lineStyle, styles.straightLine, frame]} />;
  }
  const width = COLUMN_GAP / 2;
  const bendFrame = {
    left,
    width,
    top: startTop + Math.min(offset, 0),
    height: Math.abs(offset) + LINE_WIDTH,
  };
  const endFrame = {left: left + width, top: startTop + offset, width};
  return (
    <>
      <View
        style={[
          lineStyle,
          offset > 0 ? styles.downwardBend : styles.upwardBend,
          bendFrame,
        ]}
      />
      {/* Two connectors share this segment, and their colour is translucent. */}
      {(offset > 0 || isHighlighted) && (
        <View style={[lineStyle, styles.straightLine, endFrame]} />
      )}
    </>
  );
}

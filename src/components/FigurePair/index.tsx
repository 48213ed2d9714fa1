import type {ReactNode} from 'react';

import {useIsLargeText} from '@/utils/useIsLargeText';

import {Column} from '../Column';
import {Row} from '../Row';
import {Text} from '../Text';

interface Figure {
  label: string;
  value: ReactNode;
}

interface FigurePairProps {
  start: Figure;
  end: Figure;
}

function FigureContent({label, value}: Figure) {
  return (
    <>
      <Text variant="small" tone="mutedText">
        {label}
      </Text>
      {value}
    </>
  );
}

/** Two labelled figures at the two sides of a card, or one above the other with large text. */
export function FigurePair({start, end}: FigurePairProps) {
  const isLargeText = useIsLargeText();
  const figures = (
    <>
      <Column accessible isFlexible={!isLargeText}>
        <FigureContent {...start} />
      </Column>
      <Column accessible align={isLargeText ? 'flex-start' : 'flex-end'}>
        <FigureContent {...end} />
      </Column>
    </>
  );
  return isLargeText ? (
    <Column gap="md">{figures}</Column>
  ) : (
    <Row align="flex-end">{figures}</Row>
  );
}

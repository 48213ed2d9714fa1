import type {ReactNode} from 'react';

import type {Tone} from '@/theme';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {Column} from '../Column';
import {Row} from '../Row';
import {Text} from '../Text';

interface ScoreSummaryProps {
  score: string;
  tone?: Tone;
  /** The rating change, or why there is none. */
  children?: ReactNode;
}

/** The `trailing` of a result's `ListRow`. With large text it takes one line under the name. */
export function ScoreSummary({score, tone, children}: ScoreSummaryProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <Text variant="heading" tone={tone}>
        {score}
      </Text>
      {children}
    </>
  );
  return isLargeText ? (
    <Row align="baseline">{content}</Row>
  ) : (
    <Column align="flex-end">{content}</Column>
  );
}

import {formatSignedNumber} from '@/i18n';
import type {TextVariant, Tone} from '@/theme';

import {Text} from '../Text';

interface RatingDeltaProps {
  value: number;
  variant?: TextVariant;
}

function selectTone(value: number): Tone {
  if (value === 0) {
    return 'mutedText';
  }
  return value > 0 ? 'positive' : 'negative';
}

export function RatingDelta({
  value,
  variant = 'smallStrong',
}: RatingDeltaProps) {
  return (
    <Text variant={variant} tone={selectTone(value)}>
      {formatSignedNumber(value)}
    </Text>
  );
}

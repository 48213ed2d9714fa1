import {useState} from 'react';

import {translateMessage} from '@/i18n';

import {Button} from '../Button';
import {Chip} from '../Chip';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {Sheet} from '../Sheet';

interface RoundPickerProps {
  /** From 1 to `roundCount`. */
  round: number;
  roundCount: number;
  onChange: (round: number) => void;
}

/** Steps through the rounds of a round-robin, or jumps to one from a sheet. */
export function RoundPicker({round, roundCount, onChange}: RoundPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const rounds = Array.from({length: roundCount}, (_item, index) => index + 1);

  function selectRound(selectedRound: number) {
    setIsSheetVisible(false);
    onChange(selectedRound);
  }

  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-left"
        label={translateMessage('brackets.previousRound')}
        isDisabled={round <= 1}
        onPress={() => onChange(round - 1)}
      />
      <Button
        isFlexible
        variant="outline"
        label={translateMessage('brackets.roundOf', {round, roundCount})}
        onPress={() => setIsSheetVisible(true)}
      />
      <IconButton
        icon="chevron-right"
        label={translateMessage('brackets.nextRound')}
        isDisabled={round >= roundCount}
        onPress={() => onChange(round + 1)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={translateMessage('brackets.chooseRound')}
        onClose={() => setIsSheetVisible(false)}>
        <Row isWrapping role="radiogroup" gap="sm">
          {rounds.map(option => (
            <Chip
              key={option}
              role="radio"
              label={String(option)}
              isSelected={option === round}
              onPress={() => selectRound(option)}
            />
          ))}
        </Row>
      </Sheet>
    </Row>
  );
}

import {translateMessage} from '@/i18n';
import {GAME_TYPES, type GameType} from '@/utils/gameTypes';
import {useIsNarrow} from '@/utils/useIsNarrow';

import {GameBall} from '../GameBall';
import {SegmentedControl} from '../SegmentedControl';
import type {AvailabilityProps} from '../Touchable';

interface GameTypeSelectorProps extends AvailabilityProps {
  value: GameType;
  onChange: (gameType: GameType) => void;
}

export function GameTypeSelector(props: GameTypeSelectorProps) {
  const isNarrow = useIsNarrow();
  const options = GAME_TYPES.map(gameType => ({
    value: gameType,
    label: translateMessage(`gameTypes.${gameType}`),
    leading: <GameBall gameType={gameType} size={18} />,
  }));
  return (
    <SegmentedControl
      label={translateMessage('common.game')}
      hasEqualWidths={!isNarrow}
      options={options}
      {...props}
    />
  );
}

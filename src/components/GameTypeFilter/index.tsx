import {translateMessage} from '@/i18n';
import {GAME_TYPES, type GameType} from '@/utils/gameTypes';

import {ChipRow} from '../ChipRow';
import {GameBall} from '../GameBall';

interface GameTypeFilterProps {
  /** Undefined selects all game types. */
  value: GameType | undefined;
  onChange: (gameType: GameType | undefined) => void;
}

export function GameTypeFilter(props: GameTypeFilterProps) {
  return (
    <ChipRow
      label={translateMessage('common.game')}
      options={[
        {value: undefined, label: translateMessage('common.all')},
        ...GAME_TYPES.map(value => ({
          value,
          label: translateMessage(`gameTypes.${value}`),
          leading: <GameBall gameType={value} size={16} />,
        })),
      ]}
      {...props}
    />
  );
}

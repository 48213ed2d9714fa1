import {View} from 'react-native';

import {Icon, type IconName} from '../Icon';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Touchable} from '../Touchable';

export interface OptionListProps<Value> {
  label: string;
  options: readonly {
    value: Value;
    label: string;
    description?: string;
    icon?: IconName;
  }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Radio buttons as rows of one card. */
export function OptionList<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}>
              <ListRow
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    tone={isSelected ? 'link' : 'mutedText'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}

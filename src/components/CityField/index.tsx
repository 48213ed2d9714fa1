import type {City} from '@/data/api';
import type {CityChoice} from '@/data/cities/cityChoice';
import {translateMessage} from '@/i18n';

import {Column} from '../Column';
import {Icon} from '../Icon';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {TextField} from '../TextField';

interface CityFieldProps {
  value: CityChoice;
  suggestions: readonly City[];
  onChange: (value: CityChoice) => void;
  error?: string;
  hint?: string;
}

const MAXIMUM_SUGGESTION_COUNT = 4;
const MAXIMUM_NAME_LENGTH = 60;

export function CityField({
  value,
  suggestions,
  onChange,
  error,
  hint = translateMessage('city.hint'),
}: CityFieldProps) {
  const typedName = value.name.trim().toLowerCase();
  const isChosen = value.id !== undefined;
  const isNewCity =
    !isChosen &&
    typedName.length > 1 &&
    !suggestions.some(city => city.name.toLowerCase().startsWith(typedName));
  return (
    <Column gap="md">
      <TextField
        icon="map-marker-outline"
        label={translateMessage('city.label')}
        hint={isNewCity ? translateMessage('city.newHint') : hint}
        error={error}
        value={value.name}
        maxLength={MAXIMUM_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        trailing={isChosen && <Icon name="check-circle" tone="positive" />}
        onChangeText={name =>
          onChange({name, region: isChosen ? null : value.region})
        }
      />
      {suggestions.length > 0 && (
        <ListGroup>
          {suggestions.slice(0, MAXIMUM_SUGGESTION_COUNT).map(city => (
            <ListRow
              key={city.id}
              icon="map-marker"
              title={city.name}
              subtitle={[city.region, city.country].filter(Boolean).join(', ')}
              trailing={null}
              onPress={() => onChange(city)}
            />
          ))}
        </ListGroup>
      )}
      {isNewCity && (
        <TextField
          label={translateMessage('city.regionLabel')}
          hint={translateMessage('city.regionHint')}
          value={value.region ?? ''}
          maxLength={MAXIMUM_NAME_LENGTH}
          autoCapitalize="words"
          onChangeText={region => onChange({...value, region})}
        />
      )}
    </Column>
  );
}

import {useState} from 'react';
import {Keyboard} from 'react-native';

import type {ClubSummary} from '@/data/api';
import type {ClubPicker} from '@/data/clubs/useClubPicker';
import {translateMessage} from '@/i18n';

import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {SelectField} from '../SelectField';
import {Sheet} from '../Sheet';
import type {AvailabilityProps} from '../Touchable';
import {ClubOptions} from './ClubOptions';

interface ClubFieldProps extends AvailabilityProps {
  picker: ClubPicker;
  value: ClubSummary | null;
  onChange: (club: ClubSummary | null) => void;
  /** `row` is for use inside a `ListGroup`. */
  appearance?: 'field' | 'row';
}

export function ClubField({
  picker,
  value,
  onChange,
  appearance = 'field',
  ...availability
}: ClubFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = translateMessage('clubs.picker.label');
  const title = translateMessage('clubs.picker.title');

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet() {
    setIsSheetVisible(false);
    picker.setSearchText('');
  }

  function chooseClub(club: ClubSummary | null) {
    onChange(club);
    closeSheet();
  }

  return (
    <>
      {appearance === 'row' ? (
        <ListRow
          {...availability}
          icon="map-marker-outline"
          title={value?.name ?? title}
          subtitle={label}
          onPress={openSheet}
        />
      ) : (
        <SelectField
          {...availability}
          icon="map-marker-outline"
          label={label}
          value={value?.name}
          placeholder={title}
          onPress={openSheet}
        />
      )}
      <Sheet isVisible={isSheetVisible} title={title} onClose={closeSheet}>
        <SearchField
          label={translateMessage('clubs.search')}
          value={picker.searchText}
          onChangeText={picker.setSearchText}
        />
        <ClubOptions picker={picker} value={value} onChange={chooseClub} />
      </Sheet>
    </>
  );
}

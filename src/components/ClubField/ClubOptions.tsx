import type {ClubSummary} from '@/data/api';
import type {ClubPicker} from '@/data/clubs/useClubPicker';
import {translateMessage} from '@/i18n';

import {Banner} from '../Banner';
import {OptionList} from '../OptionList';
import {ListSkeleton} from '../Skeleton';

interface ClubOptionsProps {
  picker: ClubPicker;
  value: ClubSummary | null;
  onChange: (club: ClubSummary | null) => void;
}

// A sheet is not virtualized; the search reaches the remaining clubs.
const MAXIMUM_OPTION_COUNT = 30;

export function ClubOptions({picker, value, onChange}: ClubOptionsProps) {
  const {clubs, isError} = picker;
  if (clubs === undefined && !isError) {
    return <ListSkeleton rowCount={3} />;
  }
  const clubOptions = (clubs ?? [])
    .slice(0, MAXIMUM_OPTION_COUNT)
    .map(club => ({
      value: club.id,
      label: club.name,
      description: [club.address, club.city.name].filter(Boolean).join(' · '),
    }));

  function chooseClub(clubId: string | null) {
    const club = clubs?.find(({id}) => id === clubId);
    onChange(club ? {id: club.id, name: club.name} : null);
  }

  return (
    <>
      {clubOptions.length === 0 && (
        <Banner
          message={translateMessage(
            clubs ? 'clubs.picker.empty' : 'clubs.picker.unavailable',
          )}
        />
      )}
      <OptionList
        label={translateMessage('clubs.picker.title')}
        options={[
          {value: null, label: translateMessage('clubs.picker.none')},
          ...clubOptions,
        ]}
        value={value?.id ?? null}
        onChange={chooseClub}
      />
    </>
  );
}

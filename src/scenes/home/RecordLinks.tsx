import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';
import {selectMainRating} from '@/utils/ratings';

import type {HomeSectionProps} from './useHomeViewModel';

export function RecordLinks({home, openStats, openHistory}: HomeSectionProps) {
  return (
    <>
      <SectionHeader title={translateMessage('profile.yourGame')} />
      <ListGroup>
        <ListRow
          icon="chart-line"
          title={translateMessage('profile.stats')}
          onPress={() => openStats(selectMainRating(home.ratings).gameType)}
        />
        <ListRow
          icon="history"
          title={translateMessage('profile.history')}
          onPress={openHistory}
        />
      </ListGroup>
    </>
  );
}

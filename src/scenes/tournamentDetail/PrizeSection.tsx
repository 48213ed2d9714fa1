import {Icon} from '@/components/Icon';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {PlaceBadge} from '@/components/PlaceBadge';
import {SectionHeader} from '@/components/SectionHeader';
import type {Prize} from '@/data/api';
import {translateMessage} from '@/i18n';

export function PrizeSection({prizes}: {prizes: Prize[]}) {
  if (prizes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('tournamentDetail.info.prizes')} />
      <ListGroup>
        {prizes.map(({id, place, description, winners}) => (
          <ListRow
            key={id}
            leading={<PlaceBadge finalPlace={place} />}
            title={description}
            subtitle={winners.map(winner => winner.displayName).join(', ')}
            trailing={place === 1 && <Icon name="trophy" tone="gold" />}
          />
        ))}
      </ListGroup>
    </>
  );
}

import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {PublicLinkSection} from '@/components/PublicLinkSection';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {usePublicLink} from '@/data/publicLinks/usePublicLink';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';
import type {LeagueSectionProps} from './useLeagueDetailViewModel';

const RULES = [
  {key: 'points', icon: 'trophy-outline'},
  {key: 'range', icon: 'sword-cross'},
  {key: 'limit', icon: 'calendar-week'},
] as const;

export function AboutSection({league, viewModel}: LeagueSectionProps) {
  const styles = useStyles();
  const {group, organizer} = league;
  const publicLink = usePublicLink(
    {eventType: 'league', eventId: league.id},
    group.name,
  );
  return (
    <>
      <SectionHeader title={translateMessage('leagues.about.title')} />
      <Card>
        {group.description !== '' && <Text>{group.description}</Text>}
        {RULES.map(({key, icon}) => (
          <Row key={key}>
            <Icon name={icon} tone="gold" size={20} />
            <Text variant="small" tone="mutedText" style={styles.rule}>
              {translateMessage(`leagues.about.${key}`)}
            </Text>
          </Row>
        ))}
      </Card>
      <ListGroup>
        <PlayerRow
          player={organizer}
          subtitle={`${translateMessage('leagues.about.organizer')} · ${group.cityName}`}
          onPress={
            organizer.isDeleted
              ? undefined
              : () => viewModel.openPlayer(organizer.id)
          }
        />
      </ListGroup>
      <PublicLinkSection publicLink={publicLink} />
    </>
  );
}

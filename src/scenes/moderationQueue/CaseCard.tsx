import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {FittedText} from '@/components/FittedText';
import {GameBall} from '@/components/GameBall';
import {Icon, type IconName} from '@/components/Icon';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {CaseKind, CaseSummary} from '@/data/api';
import {formatRelativeTime, translateMessage} from '@/i18n';
import {formatCaseCause, formatCaseSubject} from '@/i18n/moderation';
import type {Tone} from '@/theme';

interface CaseCardProps {
  summary: CaseSummary;
  onPress: () => void;
}

const PICTURE_SIZE = 40;

const KIND_TAGS: Record<CaseKind, {icon: IconName; tone: Tone}> = {
  dispute: {icon: 'scale-balance', tone: 'negative'},
  report: {icon: 'flag-outline', tone: 'negative'},
  system_report: {icon: 'radar', tone: 'gold'},
  held_match: {icon: 'pause-circle-outline', tone: 'gold'},
  club: {icon: 'map-marker-plus-outline', tone: 'positive'},
  league: {icon: 'format-list-numbered', tone: 'mutedText'},
  tournament: {icon: 'trophy-outline', tone: 'mutedText'},
};

function formatExcerpt(summary: CaseSummary): string | undefined {
  const {club, reports, disputeReason} = summary;
  if (club) {
    return [club.address, club.city.name].filter(Boolean).join(', ');
  }
  return (
    formatCaseCause(summary) ?? reports[0]?.reason ?? disputeReason ?? undefined
  );
}

function CasePicture({match, event, club, parties: [party]}: CaseSummary) {
  const gameType = (match ?? event)?.gameType;
  if (gameType) {
    return <GameBall gameType={gameType} size={PICTURE_SIZE} />;
  }
  if (party && !club) {
    return <Avatar player={party} size={PICTURE_SIZE} />;
  }
  return <Icon name="billiards-rack" size={PICTURE_SIZE} tone="mutedText" />;
}

export function CaseCard({summary, onPress}: CaseCardProps) {
  const {kind, reports} = summary;
  const excerpt = formatExcerpt(summary);
  const kindLabel =
    reports.length > 1
      ? translateMessage('moderation.queue.reportCount', {
          count: reports.length,
        })
      : translateMessage(`moderation.kinds.${kind}.name`);
  return (
    <Card onPress={onPress}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Tag {...KIND_TAGS[kind]} label={kindLabel} />
        <Text variant="small" tone="mutedText">
          {summary.isOwn &&
            `${translateMessage('moderation.queue.ownCase')} · `}
          {formatRelativeTime(summary.openedAt)}
        </Text>
      </Row>
      <Row>
        <CasePicture {...summary} />
        <Column isFlexible>
          <FittedText variant="bodyStrong">
            {formatCaseSubject(summary)}
          </FittedText>
          {excerpt !== undefined && (
            <Text variant="small" tone="mutedText" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" tone="mutedText" />
      </Row>
    </Card>
  );
}

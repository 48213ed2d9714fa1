import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {ProgressBar} from '@/components/ProgressBar';
import {Row} from '@/components/Row';
import {Text, type TextProps} from '@/components/Text';
import type {Account, RankingStanding} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';

import {useStyles} from './styles';

/** Grows less with the system's text size, so that the pinned card leaves room for the list. */
function PinnedText(props: TextProps) {
  return <Text maxFontSizeMultiplier={1.3} {...props} />;
}

interface RequirementProps {
  kind: 'match' | 'opponent';
  count: number;
  maximum: number;
}

function Requirement({kind, count, maximum}: RequirementProps) {
  const value = Math.min(count, maximum);
  const label = translateMessage(`rankings.${kind}Progress`, {value, maximum});
  return (
    <Column isFlexible gap="xs">
      <PinnedText variant="caption">{label}</PinnedText>
      <ProgressBar
        label={label}
        value={value}
        maximum={maximum}
        tone={value === maximum ? 'positive' : 'link'}
      />
    </Column>
  );
}

function RankingProgress({standing}: {standing: RankingStanding}) {
  const {requiredMatchCount: matchCount, requiredOpponentCount: opponentCount} =
    standing;
  return (
    <Card isGlowing>
      <Column>
        <PinnedText variant="bodyStrong">
          {translateMessage('rankings.notRanked')}
        </PinnedText>
        <PinnedText variant="small" tone="mutedText">
          {translateMessage('rankings.requirement', {
            matchCount,
            opponentCount,
          })}
        </PinnedText>
      </Column>
      <Row align="flex-end">
        <Requirement
          kind="match"
          count={standing.ratedMatchCount}
          maximum={matchCount}
        />
        <Requirement
          kind="opponent"
          count={standing.ratedOpponentCount}
          maximum={opponentCount}
        />
      </Row>
    </Card>
  );
}

interface OwnStandingProps {
  account: Account;
  standing: RankingStanding;
}

export function OwnStanding({account, standing}: OwnStandingProps) {
  const styles = useStyles();
  if (standing.position === null) {
    return <RankingProgress standing={standing} />;
  }
  return (
    <Card isGlowing style={styles.ownRow}>
      <Row accessible>
        <Avatar player={account} />
        <Column isFlexible>
          <PinnedText variant="bodyStrong">
            {translateMessage('rankings.ownPosition', {
              position: formatOrdinal(standing.position),
              playerCount: standing.rankedPlayerCount,
            })}
          </PinnedText>
          <PinnedText variant="small" tone="mutedText">
            {standing.areaName}
          </PinnedText>
        </Column>
        <PinnedText variant="number" tone="gold">
          {standing.rating}
        </PinnedText>
      </Row>
    </Card>
  );
}

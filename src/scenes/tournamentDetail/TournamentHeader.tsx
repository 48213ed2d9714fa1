import {SegmentedControl} from '@/components/SegmentedControl';
import {translateMessage} from '@/i18n';

import {NextMatchCard} from './NextMatchCard';
import {SummaryCard} from './SummaryCard';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

/** The top of every tab. */
export function TournamentHeader(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  return (
    <>
      {tournament.myNextMatch ? (
        <NextMatchCard {...props} match={tournament.myNextMatch} />
      ) : (
        <SummaryCard {...props} />
      )}
      <SegmentedControl
        label={translateMessage('tournamentDetail.tabs.label')}
        options={viewModel.tabs.map(tab => ({
          value: tab,
          label: translateMessage(`tournamentDetail.tabs.${tab}`),
        }))}
        value={viewModel.tab}
        onChange={viewModel.setTab}
      />
    </>
  );
}

import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import type {QueryStatus} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import {SegmentedControl} from '@/components/SegmentedControl';
import type {Tournament} from '@/data/api';
import {translateMessage} from '@/i18n';

import {BracketTab} from './BracketTab';
import {ConsoleSheets} from './ConsoleSheets';
import {EntrantsTab} from './EntrantsTab';
import {MatchesTab} from './MatchesTab';
import {NextStepCard} from './NextStepCard';
import {SeedsTab} from './SeedsTab';
import {SetupTab} from './SetupTab';
import {useTournamentConsoleViewModel} from './useTournamentConsoleViewModel';

interface ConsoleScreenProps {
  tournament: Tournament;
  query: QueryStatus;
}

const TAB_COMPONENTS = {
  matches: MatchesTab,
  entrants: EntrantsTab,
  places: EntrantsTab,
  seeds: SeedsTab,
  bracket: BracketTab,
  setup: SetupTab,
};

/** The next step stays at the top, and the tabs at the bottom, within reach of a thumb. */
export function ConsoleScreen({tournament, query}: ConsoleScreenProps) {
  const viewModel = useTournamentConsoleViewModel(tournament, query);
  const {tab} = viewModel;

  if (tab === undefined) {
    return (
      <Screen title={tournament.name}>
        <EmptyState
          illustration="trophy"
          title={translateMessage('tournamentConsole.cancelled.title')}
          message={translateMessage('tournamentConsole.cancelled.message')}
          action={{
            label: translateMessage('tournamentConsole.view'),
            onPress: viewModel.openDetail,
          }}
        />
      </Screen>
    );
  }

  const TabComponent = TAB_COMPONENTS[tab];
  return (
    <Screen
      isScrollable={false}
      title={tournament.name}
      actions={
        <IconButton
          icon="eye-outline"
          label={translateMessage('tournamentConsole.view')}
          onPress={viewModel.openDetail}
        />
      }
      footer={
        <SegmentedControl
          isBar
          label={translateMessage('tournamentConsole.title')}
          options={viewModel.tabs.map(value => ({
            value,
            label: translateMessage(`tournamentConsole.tabs.${value}`),
          }))}
          value={tab}
          onChange={viewModel.selectTab}
        />
      }>
      <NextStepCard viewModel={viewModel} />
      <TabComponent key={tab} viewModel={viewModel} />
      <ConsoleSheets viewModel={viewModel} />
    </Screen>
  );
}

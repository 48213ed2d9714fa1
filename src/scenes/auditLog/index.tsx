import {EmptyState} from '@/components/EmptyState';
import {OptionSheet} from '@/components/OptionSheet';
import {PagedList} from '@/components/PagedList';
import {RestoreSheet} from '@/components/RestoreSheet';
import {Screen} from '@/components/Screen';
import {SelectField} from '@/components/SelectField';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {AuditRow} from './AuditRow';
import {useAuditLogViewModel} from './useAuditLogViewModel';

export function AuditLogScene(props: SceneProps<'AuditLog'>) {
  const viewModel = useAuditLogViewModel(props);
  const filterTitle = translateMessage('moderation.audit.filter');
  return (
    <Screen
      isScrollable={false}
      title={translateMessage('moderation.audit.title')}>
      <PagedList
        query={viewModel.query}
        items={viewModel.entries}
        getKey={entry => entry.id}
        header={
          <SelectField
            icon="filter-variant"
            label={filterTitle}
            placeholder={filterTitle}
            value={viewModel.filterLabel}
            onPress={() => viewModel.setIsFilterVisible(true)}
          />
        }
        empty={
          <EmptyState
            illustration="shield"
            title={translateMessage('moderation.audit.emptyTitle')}
            message={translateMessage('moderation.audit.emptyMessage')}
          />
        }
        renderItem={entry => (
          <AuditRow
            entry={entry}
            onRestore={viewModel.getRestoreHandler(entry)}
            onPress={viewModel.getPressHandler(entry)}
          />
        )}
      />
      <OptionSheet
        isVisible={viewModel.isFilterVisible}
        title={filterTitle}
        options={viewModel.filterOptions}
        value={viewModel.action}
        onChange={viewModel.setAction}
        onClose={() => viewModel.setIsFilterVisible(false)}
      />
      <RestoreSheet restoration={viewModel.restoration} />
    </Screen>
  );
}

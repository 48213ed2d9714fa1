import {translateMessage} from '@/i18n';

import {OptionList, type OptionListProps} from '../OptionList';
import {QueryBoundary} from '../QueryBoundary';
import type {QueryStatus} from '../QueryBoundary/queryStatus';
import {SearchField} from '../SearchField';
import {ListSkeleton} from '../Skeleton';
import {Text} from '../Text';

interface SearchChoiceProps extends OptionListProps<string> {
  /** The search that produced `options`. */
  query: QueryStatus & {currentData?: unknown};
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

/** A search field with its first results as radio buttons. */
export function SearchChoice({
  query,
  searchText,
  onChangeSearchText,
  ...list
}: SearchChoiceProps) {
  return (
    <>
      <SearchField
        label={list.label}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {list.options.length > 0 ? (
          <OptionList {...list} />
        ) : (
          <Text tone="mutedText">
            {translateMessage('moderation.noSearchResults')}
          </Text>
        )}
      </QueryBoundary>
    </>
  );
}

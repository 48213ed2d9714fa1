import type {AppThunk} from '../store/types';

type SubscribeThunk = AppThunk<{unsubscribe(): void}>;

export interface OfflineEndpoint {
  name: string;
  /** One thunk for each argument that is fetched ahead. */
  prefetches: SubscribeThunk[];
}

export function retainQuery({name}: {name: string}): OfflineEndpoint {
  return {name, prefetches: []};
}

export function prefetchQuery<Arg>(
  endpoint: {name: string; initiate(arg: Arg): SubscribeThunk},
  args: readonly NoInfer<Arg>[],
): OfflineEndpoint {
  return {
    name: endpoint.name,
    prefetches: args.map(arg => endpoint.initiate(arg)),
  };
}

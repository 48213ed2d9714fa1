import type {AppThunk} from '../store/types';

type SubscribeThunk = AppThunk<{unsubscribe(): void}>;

interface QueryEndpoint<Arg> {
  name: string;
  initiate(arg: Arg): SubscribeThunk;
}

export interface OfflineEndpoint {
  name: string;
  /** One thunk for each argument that is fetched ahead. */
  prefetches: SubscribeThunk[];
  shouldRetain(arg: unknown): boolean;
}

export function retainQuery<Arg>(
  {name}: QueryEndpoint<Arg>,
  shouldRetain: (arg: NoInfer<Arg>) => boolean = () => true,
): OfflineEndpoint {
  return {name, prefetches: [], shouldRetain};
}

export function prefetchQuery<Arg>(
  endpoint: QueryEndpoint<Arg>,
  args: readonly NoInfer<Arg>[],
): OfflineEndpoint {
  return {
    ...retainQuery(endpoint),
    prefetches: args.map(arg => endpoint.initiate(arg)),
  };
}

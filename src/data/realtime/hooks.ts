import {createContext, useContext, useEffect, useEffectEvent} from 'react';

import type {RealtimeClient} from './realtimeClient';

export const RealtimeContext = createContext<RealtimeClient | null>(null);

/** Calls `handler` for each `event` while the component is mounted. */
export function useRealtimeEvent<Payload>(
  event: string,
  handler: (payload: Payload) => void,
): void {
  const client = useContext(RealtimeContext);
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => client?.addListener<Payload>(event, payload => handleEvent(payload)),
    [client, event],
  );
}

/** Stays in `room` while the component is mounted. Refetch in `onJoin` to receive earlier changes. */
export function useRealtimeRoom(room: string, onJoin?: () => void): void {
  const client = useContext(RealtimeContext);
  const handleJoin = useEffectEvent(() => onJoin?.());
  useEffect(() => client?.joinRoom(room, () => handleJoin()), [client, room]);
}

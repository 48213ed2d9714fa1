import {io, type Socket} from 'socket.io-client';

import {getLanguage} from '@/i18n';
import type {Unsubscribe} from '@/services';

import {getBackoffDelayMs} from '../connectivity/backoff';
import type {TokenManager} from '../session/tokenManager';

export interface RealtimeClient {
  /** Connects now, and again after every disconnection until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  addListener<Payload>(
    event: string,
    listener: (payload: Payload) => void,
  ): Unsubscribe;
  /** Stays in `room` across reconnections. `onJoin` is called after each acknowledged join. */
  joinRoom(room: string, onJoin: () => void): Unsubscribe;
}

export function createRealtimeClient(
  baseUrl: string,
  tokenManager: TokenManager,
): RealtimeClient {
  const memberships = new Set<{room: string; onJoin(): void}>();
  let isEnabled = false;
  let handshakeToken: string | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket: Socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    // Socket.IO retries neither a refused handshake nor a disconnection by the server.
    reconnection: false,
    auth(sendHandshake) {
      handshakeToken = tokenManager.getSession()?.getAccessToken();
      sendHandshake({token: handshakeToken, language: getLanguage()});
    },
  });

  function scheduleReconnect(): void {
    clearTimeout(retryTimer);
    if (isEnabled) {
      const delayMs = getBackoffDelayMs(failureCount++);
      retryTimer = setTimeout(() => socket.connect(), delayMs);
    }
  }

  socket.on('connect', () => {
    failureCount = 0;
    memberships.forEach(({room, onJoin}) =>
      socket.emit('join', {room}, onJoin),
    );
  });
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', () => {
    const isHandshakeRefused = !socket.active;
    const renewal =
      isHandshakeRefused && handshakeToken
        ? tokenManager.getSession()?.renewAccessToken(handshakeToken)
        : undefined;
    Promise.resolve(renewal).then(scheduleReconnect, scheduleReconnect);
  });

  return {
    connect() {
      isEnabled = true;
      failureCount = 0;
      clearTimeout(retryTimer);
      socket.connect();
    },
    disconnect() {
      isEnabled = false;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    addListener(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
    joinRoom(room, onJoin) {
      const membership = {room, onJoin};
      memberships.add(membership);
      if (socket.connected) {
        socket.emit('join', {room}, onJoin);
      }
      return () => {
        memberships.delete(membership);
        const isRoomUsed = [...memberships].some(other => other.room === room);
        if (socket.connected && !isRoomUsed) {
          socket.emit('leave', {room});
        }
      };
    },
  };
}

import type {KeyValueStorage} from '@/services';

import {isRecord} from '../api/errors';
import type {QueuedMatch} from './queuedMatch';

const FORMAT_VERSION = 1;

export type QueueUpdate = (matches: QueuedMatch[]) => QueuedMatch[];

/**
 * The queue bypasses redux-persist, which delays writes and does not report their failure.
 * Operations run one at a time, in call order.
 */
export interface QueueStorage {
  /** Applies `update` to the stored queue. Resolves to the result once it is written. */
  updateQueue(accountId: string, update: QueueUpdate): Promise<QueuedMatch[]>;
  eraseQueue(accountId: string): Promise<void>;
}

function getQueueKey(accountId: string): string {
  return `offlineQueue:${accountId}`;
}

function getBackupKey(accountId: string): string {
  return `${getQueueKey(accountId)}:unreadable`;
}

function parseQueue(text: string): QueuedMatch[] | undefined {
  try {
    const stored: unknown = JSON.parse(text);
    return isRecord(stored) &&
      stored.version === FORMAT_VERSION &&
      Array.isArray(stored.matches)
      ? stored.matches
      : undefined;
  } catch {
    return undefined;
  }
}

export function createQueueStorage(storage: KeyValueStorage): QueueStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readQueue(accountId: string): Promise<QueuedMatch[]> {
    const text = await storage.getItem(getQueueKey(accountId));
    const matches = text === null ? [] : parseQueue(text);
    if (text !== null && !matches) {
      await storage.setItem(getBackupKey(accountId), text);
    }
    return matches ?? [];
  }

  function writeQueue(accountId: string, matches: QueuedMatch[]) {
    const key = getQueueKey(accountId);
    return matches.length === 0
      ? storage.removeItem(key)
      : storage.setItem(
          key,
          JSON.stringify({version: FORMAT_VERSION, matches}),
        );
  }

  return {
    updateQueue: (accountId, update) =>
      runExclusively(async () => {
        const storedMatches = await readQueue(accountId);
        const matches = update(storedMatches);
        if (matches !== storedMatches) {
          await writeQueue(accountId, matches);
        }
        return matches;
      }),
    eraseQueue: accountId =>
      runExclusively(async () => {
        await storage.removeItem(getQueueKey(accountId));
        await storage.removeItem(getBackupKey(accountId));
      }),
  };
}

import { v4 as createUuid } from 'uuid';

import type { Session } from '@contracts/session';

import type { Clock } from '@/services/services';

import {
  createSessionRecords,
  type OpenSession,
  type PageChange,
  type SessionSettings,
} from './sessionRecords';

const IDLE_TIMEOUT_MS = 2 * 60_000;
/** The most reading time that is lost if the app is killed. */
const CHECKPOINT_INTERVAL_MS = 10_000;

interface SessionTrackerOptions {
  clock: Clock;
  getSettings(): SessionSettings;
  saveSessions(sessions: Session[]): void;
  onIdleChange(isIdle: boolean): void;
}

export interface SessionTracker {
  /** Opens a session. Activity counts only between `start` and `stop`. */
  start(): void;
  stop(): void;
  recordActivity(): void;
  recordProgress(pageChange: PageChange): void;
}

export function createSessionTracker({
  clock,
  getSettings,
  saveSessions,
  onIdleChange,
}: SessionTrackerOptions): SessionTracker {
  let checkpointTimer: ReturnType<typeof setInterval> | null = null;
  let session: OpenSession | null = null;
  let timeoutAt = 0;

  function saveCheckpoint() {
    if (!session) return;
    const now = clock.getTime();
    const records = createSessionRecords(session, Math.min(now, timeoutAt));
    if (records.length > 0) saveSessions(records);
    if (now >= timeoutAt) {
      session = null;
      onIdleChange(true);
    }
  }

  function recordActivity() {
    if (checkpointTimer === null) return;
    const now = clock.getTime();
    // The timeout can pass between two checkpoints.
    if (now >= timeoutAt) saveCheckpoint();
    timeoutAt = now + IDLE_TIMEOUT_MS;
    if (session) return;
    session = {
      ...getSettings(),
      id: createUuid(),
      startedAt: now,
      timezone: clock.getTimezone(),
      pageChanges: [],
    };
    onIdleChange(false);
  }

  return {
    start() {
      checkpointTimer ??= setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
      recordActivity();
    },
    stop() {
      saveCheckpoint();
      session = null;
      if (checkpointTimer !== null) clearInterval(checkpointTimer);
      checkpointTimer = null;
    },
    recordActivity,
    recordProgress(pageChange) {
      recordActivity();
      session?.pageChanges.push({ ...pageChange, time: clock.getTime() });
    },
  };
}

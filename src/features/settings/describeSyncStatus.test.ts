import { describeSyncStatus } from './describeSyncStatus';

const NOW = Date.parse('2026-03-11T19:00:00Z');
const MINUTE_MS = 60_000;
const SYNCED_FACTS = {
  isEnabled: true,
  isOnline: true,
  isSyncing: false,
  failureCount: 0,
  rejectedRecordCount: 0,
  lastSyncedAt: NOW,
};

it.each([
  ['Up to date', {}],
  ['Sync is off', { isEnabled: false, isOnline: false }],
  ['You’re offline', { isOnline: false, failureCount: 1 }],
  ['Syncing…', { isSyncing: true, failureCount: 1 }],
  ['Couldn’t sync', { failureCount: 1 }],
  ['2 changes not synced', { rejectedRecordCount: 2 }],
])('has the title "%s" for %j', (expectedTitle, facts) => {
  expect(describeSyncStatus({ ...SYNCED_FACTS, ...facts }, NOW).title).toBe(expectedTitle);
});

it.each([
  ['Not synced yet', null],
  ['Synced just now', NOW - 20_000],
  ['Synced just now', NOW + 5 * MINUTE_MS],
  ['Synced 5 minutes ago', NOW - 5 * MINUTE_MS],
])('has the detail "%s" when lastSyncedAt is %j', (expectedDetail, lastSyncedAt) => {
  expect(describeSyncStatus({ ...SYNCED_FACTS, lastSyncedAt }, NOW).detail).toBe(expectedDetail);
});

import { z } from 'zod';

import { syncCursorSchema, type SyncCursor } from '@contracts/sync';

import type { DeviceValue } from './deviceValues';

const aiPermissionSchema = z.enum(['unasked', 'granted', 'declined']);
export type AiPermission = z.infer<typeof aiPermissionSchema>;

export const AI_PERMISSION: DeviceValue<AiPermission> = {
  name: 'aiPermission',
  schema: aiPermissionSchema,
  defaultValue: 'unasked',
};

export const IS_SYNC_ENABLED: DeviceValue<boolean> = {
  name: 'isSyncEnabled',
  schema: z.boolean(),
  defaultValue: true,
};

/** Empty before the first sync. */
export const SYNC_CURSOR: DeviceValue<SyncCursor> = {
  name: 'syncCursor',
  schema: syncCursorSchema,
  defaultValue: {},
};

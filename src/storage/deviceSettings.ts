import { z } from 'zod';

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

/** The server's position up to which this device holds every change; null before the first sync. */
export const SYNC_CURSOR: DeviceValue<string | null> = {
  name: 'syncCursor',
  schema: z.string().nullable(),
  defaultValue: null,
};

import { useState } from 'react';

import { AI_PERMISSION } from '@/storage/deviceSettings';
import { useDeviceValue } from '@/storage/hooks';

import { AiPermissionSheet } from './AiPermissionSheet';

export type AiPermissionGate = ReturnType<typeof useAiPermissionGate>;

/**
 * `runWithPermission` runs its action at once when AI is allowed, and otherwise after the user
 * allows it. The caller renders `permissionSheet`.
 */
export function useAiPermissionGate() {
  const [permission, setPermission] = useDeviceValue(AI_PERMISSION);
  const [request, setRequest] = useState<{ action(): void } | null>(null);
  const isAiAllowed = permission === 'granted';

  function runWithPermission(action: () => void): void {
    if (isAiAllowed) action();
    else setRequest({ action });
  }

  const permissionSheet = request && (
    <AiPermissionSheet
      onAllow={() => {
        void setPermission('granted');
        setRequest(null);
        request.action();
      }}
      onDecline={() => {
        void setPermission('declined');
        setRequest(null);
      }}
      onClose={() => setRequest(null)}
    />
  );

  return {
    isAiAllowed,
    isAiDeclined: permission === 'declined',
    runWithPermission,
    permissionSheet,
  };
}

import { useFocusEffect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/palettes';
import { LAST_SYNCED_AT } from '@/features/sync/syncEngine';
import { useSyncEngine } from '@/features/sync/SyncProvider';
import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/services/useIsOnline';
import { IS_SYNC_ENABLED } from '@/storage/deviceSettings';
import { useDeviceValue } from '@/storage/hooks';

import { describeSyncStatus, type SyncStatus } from './describeSyncStatus';

const TIME_REFRESH_INTERVAL_MS = 30_000;

const ICONS: Record<SyncStatus['kind'], { icon: LucideIcon; color: ColorName }> = {
  off: { icon: CloudOff, color: 'secondary' },
  offline: { icon: WifiOff, color: 'streak' },
  syncing: { icon: RefreshCw, color: 'accent-text' },
  failed: { icon: CloudAlert, color: 'danger' },
  synced: { icon: CloudCheck, color: 'accent-text' },
};

/** The current time, refreshed while the screen has focus. */
function useCurrentTime(): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);
  useFocusEffect(
    useCallback(() => {
      setTime(clock.getTime());
      const timer = setInterval(() => setTime(clock.getTime()), TIME_REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [clock]),
  );
  return time;
}

export function SyncStatusRow() {
  const engine = useSyncEngine();
  const state = useStore(engine.store);
  const [isEnabled] = useDeviceValue(IS_SYNC_ENABLED);
  const [lastSyncedAt] = useDeviceValue(LAST_SYNCED_AT);
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const { kind, title, detail } = describeSyncStatus(
    { ...state, isEnabled, isOnline, lastSyncedAt },
    now,
  );

  return (
    <View className="min-h-11 flex-row items-center gap-3.5">
      <Icon {...ICONS[kind]} />
      <View accessible aria-live="polite" className="flex-1">
        <Text className="font-medium">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      {isEnabled && isOnline && (
        <Button
          label="Sync now"
          variant="secondary"
          size="compact"
          isDisabled={state.isSyncing}
          onPress={engine.requestSync}
        />
      )}
    </View>
  );
}

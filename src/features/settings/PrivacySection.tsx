import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAiPermissionGate } from '@/features/summaries/permission/useAiPermissionGate';
import { useServices } from '@/services/ServicesContext';
import { AI_PERMISSION, IS_SYNC_ENABLED } from '@/storage/deviceSettings';
import { useDeviceValue } from '@/storage/hooks';

import { SettingsSection } from './SettingsSection';

/** Indented to align with the title of the row above it. */
function Explanation({ children }: { children: string }) {
  return (
    <Text variant="secondary" className="-mt-2.5 pb-3.5 pl-[34px]">
      {children}
    </Text>
  );
}

export function PrivacySection() {
  const { aiProviderName } = useServices();
  const [isSyncEnabled, setIsSyncEnabled] = useDeviceValue(IS_SYNC_ENABLED);
  const [, setAiPermission] = useDeviceValue(AI_PERMISSION);
  const { isAiAllowed, runWithPermission, permissionSheet } = useAiPermissionGate();

  function handleAiChange(isOn: boolean) {
    // Agreeing in the permission sheet is what turns AI on.
    if (isOn) runWithPermission(() => {});
    else void setAiPermission('declined');
  }

  return (
    <>
      <SettingsSection title="Privacy">
        <View>
          <View className="min-h-14 flex-row items-center gap-3.5 py-3">
            <Icon icon={Smartphone} color="accent-text" />
            <Text className="flex-1 font-medium">Your books stay on this phone</Text>
          </View>
          <Explanation>Book files, covers and unsaved notes are never uploaded.</Explanation>
        </View>
        <View>
          <SwitchRow
            title="Sync"
            icon={Cloud}
            iconColor="accent-text"
            isOn={isSyncEnabled}
            onChange={setIsSyncEnabled}
          />
          <Explanation>
            Uploads your name, book and chapter titles, progress, highlights, notes, reading time
            and settings to your account. When off, it only tells the server about books you delete.
          </Explanation>
        </View>
        <View>
          <SwitchRow
            title="AI features"
            icon={Sparkles}
            iconColor="ai"
            isOn={isAiAllowed}
            onChange={handleAiChange}
          />
          <Explanation>
            {`Sends chapters you've read to ${aiProviderName} for summaries and insights. Your reading personality sends book titles and reading habits. When off, nothing is sent. Results are kept on the server, even with sync off, until you delete the book or your data.`}
          </Explanation>
        </View>
      </SettingsSection>
      {permissionSheet}
    </>
  );
}

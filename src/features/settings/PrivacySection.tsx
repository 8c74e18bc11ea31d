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
function Explanation({ statements }: { statements: [lead: string, rest: string][] }) {
  return (
    <View className="-mt-2 gap-2 pb-3.5 pl-[34px]">
      {statements.map(([lead, rest]) => (
        <Text key={lead} variant="secondary">
          <Text className="font-medium text-sm">{lead}</Text> {rest}
        </Text>
      ))}
    </View>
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
        <View className="flex-row gap-3.5 py-3.5">
          <View className="pt-0.5">
            <Icon icon={Smartphone} color="accent-text" />
          </View>
          <View className="flex-1 gap-1">
            <Text className="font-medium">Your books stay on this phone</Text>
            <Text variant="secondary">Book files, covers and draft notes are never uploaded.</Text>
          </View>
        </View>
        <View>
          <SwitchRow
            title="Sync"
            icon={Cloud}
            iconColor="accent-text"
            isOn={isSyncEnabled}
            onChange={setIsSyncEnabled}
          />
          <Explanation
            statements={[
              [
                'When on,',
                'your name, book and chapter titles, progress, highlights, notes, reading time and settings are saved to your account.',
              ],
              ['When off,', 'it sends nothing, except to delete a book or your data.'],
            ]}
          />
        </View>
        <View>
          <SwitchRow
            title="AI features"
            icon={Sparkles}
            iconColor="ai"
            isOn={isAiAllowed}
            onChange={handleAiChange}
          />
          <Explanation
            statements={[
              [
                'When on,',
                `chapters you’ve read go to ${aiProviderName} for summaries and insights. Reading personality uploads book titles and reading habits.`,
              ],
              ['When off,', 'nothing goes to the AI.'],
              [
                'Results are kept on the server,',
                'even with sync off, until you delete the book or your data.',
              ],
            ]}
          />
        </View>
      </SettingsSection>
      {permissionSheet}
    </>
  );
}

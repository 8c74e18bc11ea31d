import Constants from 'expo-constants';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { formatMinutes } from '@/components/format';
import { ListRow } from '@/components/ListRow';
import { Screen, useBottomPadding } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useAccount } from '@/storage/AccountContext';
import { usePreferences, useUser } from '@/storage/hooks';
import { updatePreferences } from '@/storage/profile';

import { AccountCard } from './AccountCard';
import { DailyGoalSheet } from './DailyGoalSheet';
import { DeleteDataDialog } from './DeleteDataDialog';
import { ExportSheet } from './export/ExportSheet';
import { NavigationRow } from './NavigationRow';
import { PrivacySection } from './PrivacySection';
import { SettingsSection } from './SettingsSection';
import { SignOutDialog } from './SignOutDialog';

export function SettingsScreen() {
  const account = useAccount();
  const { dailyGoalMin } = useUser();
  const { showsReflectionQuestions } = usePreferences();
  const paddingBottom = useBottomPadding();
  const [overlay, setOverlay] = useState<'goal' | 'export' | 'deleteData' | 'signOut' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <TabHeader overline="Your account" title="Settings" />
        <View className="gap-6 px-5">
          <AccountCard />
          <SettingsSection title="Reading">
            <NavigationRow
              title="Daily goal"
              icon={Flame}
              iconColor="streak"
              value={formatMinutes(dailyGoalMin)}
              onPress={() => setOverlay('goal')}
            />
            <SwitchRow
              title="Reflection questions"
              description="One a day, at a chapter’s end."
              icon={MessageCircleQuestionMark}
              iconColor="accent-text"
              isOn={showsReflectionQuestions}
              onChange={(isOn) => updatePreferences(account, { showsReflectionQuestions: isOn })}
            />
          </SettingsSection>
          <PrivacySection />
          <SettingsSection title="Your data">
            <NavigationRow
              title="Export highlights & notes"
              icon={Share}
              iconColor="accent-text"
              onPress={() => setOverlay('export')}
            />
            <ListRow
              title="Delete my data"
              icon={Trash2}
              titleColor="danger"
              onPress={() => setOverlay('deleteData')}
            />
          </SettingsSection>
          <SettingsSection title="More">
            <NavigationRow
              title="Open-source licences"
              icon={Scale}
              iconColor="secondary"
              onPress={() => router.navigate('/licences')}
            />
            <ListRow
              title="Sign out"
              icon={LogOut}
              iconColor="secondary"
              onPress={() => setOverlay('signOut')}
            />
          </SettingsSection>
          <View className="items-center pb-4">
            <Text className="font-serif-bold text-lg text-secondary">Hitherto</Text>
            <Text variant="caption">Version {Constants.expoConfig?.version}</Text>
          </View>
        </View>
      </ScrollView>
      {overlay === 'goal' && <DailyGoalSheet onClose={closeOverlay} />}
      {overlay === 'export' && <ExportSheet onClose={closeOverlay} />}
      {overlay === 'deleteData' && <DeleteDataDialog onClose={closeOverlay} />}
      {overlay === 'signOut' && <SignOutDialog onClose={closeOverlay} />}
    </Screen>
  );
}

import Library from 'lucide-react-native/icons/library-big';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Modal, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/theme/ThemeScope';

import { TEST_LOGINS, type TestLogin } from './testLogins';

type ChoiceListener = (login: TestLogin | null) => void;

const useChooserStore = create<{ onChoose: ChoiceListener | null }>(() => ({ onChoose: null }));

/** Opens the chooser. Resolves with null when it is cancelled. */
export async function chooseTestLogin(): Promise<TestLogin | null> {
  const login = await new Promise<TestLogin | null>((onChoose) => {
    useChooserStore.setState({ onChoose });
  });
  useChooserStore.setState({ onChoose: null });
  return login;
}

/** Stands in for Google's account chooser. */
export function TestLoginChooser() {
  const { onChoose } = useChooserStore();
  if (!onChoose) return null;
  return (
    <Modal transparent onRequestClose={() => onChoose(null)}>
      <ThemeScope theme="dark">
        <View className="flex-1 items-center justify-center bg-background/80 p-5">
          <View className="w-full max-w-sm gap-1 rounded-card border border-border bg-surface p-5">
            <Text variant="heading">Choose a test login</Text>
            {TEST_LOGINS.map((login) => (
              <ListRow
                key={login.id}
                icon={login.hasSampleLibrary ? Library : UserPlus}
                iconColor="accent-text"
                title={login.displayName}
                description={login.hasSampleLibrary ? 'Three sample books' : 'An empty library'}
                onPress={() => onChoose(login)}
              />
            ))}
            <Button label="Cancel" variant="secondary" onPress={() => onChoose(null)} />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}

import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';

import { CoverFan } from './covers/CoverFan';

export function SignInScreen() {
  const { auth } = useServices();
  const insets = useSafeAreaInsets();
  const signIn = useMutation({ mutationFn: () => auth.signIn() });

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-lg grow self-center px-6"
      >
        <View className="grow items-center justify-center pb-6 pt-2">
          <CoverFan />
          <Text variant="title" role="heading" className="text-5xl">
            Hitherto
          </Text>
          <Text className="mt-2 max-w-[340px] text-center text-page-text min-[360px]:text-lg">
            Pick up any book where you left off, with a recap of the story so far.
          </Text>
        </View>
        <View className="gap-4" style={{ paddingBottom: insets.bottom + 20 }}>
          {signIn.isError && (
            <Banner
              icon={CircleAlert}
              color="danger"
              message="Sign-in didn't complete. Try again."
            />
          )}
          <Button
            label="Continue with Google"
            variant="inverse"
            isLoading={signIn.isPending}
            onPress={signIn.mutate}
          />
          <View className="flex-row gap-2.5">
            <Icon icon={ShieldCheck} color="accent-text" size={18} />
            <Text variant="caption" className="flex-1 leading-[18px]">
              Book files stay on this phone. Notes and progress sync to your account. A chapter is
              sent for summarising only after you agree.
            </Text>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

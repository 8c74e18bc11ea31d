import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';

interface DisclosureProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

function Disclosure({ icon, title, message }: DisclosureProps) {
  return (
    <View className="flex-row gap-3.5">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-ai/15">
        <Icon icon={icon} color="ai" size={18} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}

interface AiPermissionSheetProps {
  onAllow(): void;
  onDecline(): void;
  onClose(): void;
}

export function AiPermissionSheet({ onAllow, onDecline, onClose }: AiPermissionSheetProps) {
  const { aiProviderName } = useServices();
  return (
    <BottomSheet title="Use AI for summaries?" layout="fit" onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-5 px-5 py-3">
        <Disclosure
          icon={FileText}
          title="What is sent"
          message="The text of chapters you've read, and their summaries. Reading personality also sends your book titles, to work out genres. Unread chapters and your notes are never sent to the AI."
        />
        <Disclosure
          icon={Send}
          title="Who receives it"
          message={`Hitherto's server, which passes it to ${aiProviderName} to write the result, under that provider's terms.`}
        />
        <Disclosure
          icon={Archive}
          title="What is kept"
          message="Hitherto keeps the results in your account until you delete the book or your data. It doesn't keep the chapter text."
        />
        <Text variant="caption">
          AI can make mistakes, and may know a famous book already, so a spoiler is possible. You
          can switch AI off in Settings.
        </Text>
      </ScrollView>
      <View className="gap-1 px-5 pb-2 pt-2">
        <Button label="Allow" variant="ai" icon={Sparkles} onPress={onAllow} />
        <Button label="Don't allow" variant="plain" size="compact" onPress={onDecline} />
      </View>
    </BottomSheet>
  );
}

import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { formatPercent } from '@/components/format';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

import type { ActiveTransfer } from './transfers';

const PHASE_LABELS = { downloading: 'Downloading', importing: 'Importing' };

export function TransferProgress({ transfer }: { transfer: ActiveTransfer }) {
  const { status, percent, cancel, label = PHASE_LABELS[status] } = transfer;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <View className="flex-row items-center gap-2">
          <Text numberOfLines={1} className="flex-1 font-medium text-sm">
            {label}
          </Text>
          {percent > 0 && <Text variant="caption">{formatPercent(percent)}</Text>}
        </View>
        <ProgressBar percent={percent} label={label} />
      </View>
      <IconButton icon={X} label="Cancel" color="secondary" onPress={cancel} />
    </View>
  );
}

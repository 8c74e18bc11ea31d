import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Pressable } from 'react-native';

import { getRemainingRegenerationCount, type Summary } from '@contracts/summary';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { useUser } from '@/storage/hooks';

interface RegenerateButtonProps {
  summary: Summary;
  /** Names the summary for screen readers. */
  subject: string;
  /** Shows the icon and the count only. */
  isCompact?: boolean;
  onPress(): void;
}

export function RegenerateButton({ summary, subject, isCompact, onPress }: RegenerateButtonProps) {
  const { clock } = useServices();
  const { timezone } = useUser();
  const remainingCount = getRemainingRegenerationCount(summary, clock.getTime(), timezone);
  const isDisabled = remainingCount <= 0;
  const allowance = isDisabled ? 'None left today' : `${remainingCount} left today`;
  return (
    <Pressable
      role="button"
      aria-label={`Regenerate ${subject}. ${allowance}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row flex-wrap content-center items-center gap-x-2 active:opacity-60"
    >
      <Icon icon={RefreshCw} size={16} color={isDisabled ? 'secondary' : 'ai'} />
      {!isCompact && (
        <Text className={`font-semibold text-sm ${isDisabled ? 'text-secondary' : 'text-ai'}`}>
          Regenerate
        </Text>
      )}
      <Text variant="caption">
        {isCompact && !isDisabled ? `${remainingCount} left` : allowance}
      </Text>
    </Pressable>
  );
}

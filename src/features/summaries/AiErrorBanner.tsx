import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '@/components/Banner';

import type { AiErrorCode } from './aiErrors';

/** Conditions that pass, or that the reader can change. Every other code is shown as a failure. */
const WARNING_ICONS: Partial<Record<AiErrorCode, LucideIcon>> = {
  offline: WifiOff,
  timeout: Clock,
  regenerationLimitReached: Hourglass,
  dailyLimitReached: Hourglass,
  fileUnavailable: FileX,
};

export function AiErrorBanner({ errorCode, message }: { errorCode: AiErrorCode; message: string }) {
  const warningIcon = WARNING_ICONS[errorCode];
  return (
    <Banner
      icon={warningIcon ?? CircleAlert}
      color={warningIcon ? 'streak' : 'danger'}
      message={message}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/palettes';

const DURATION_MS = 3_500;
const DURATION_WITH_ACTION_MS = 7_000;
const TAB_BAR_CLEARANCE = 88;

interface Toast {
  message: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  action?: { label: string; onPress(): void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message that replaces the previous one and does not block the screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, icon, iconColor, action } = toast;
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-5 items-center"
      style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
    >
      <View className="min-h-12 max-w-full flex-row items-center gap-2.5 rounded-3xl border border-track bg-raised px-5">
        {icon && <Icon icon={icon} color={iconColor} size={18} />}
        <Text className="shrink py-3 font-medium text-sm">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            className="min-h-11 min-w-11 justify-center pl-3 active:opacity-60"
          >
            <Text className="font-bold text-sm text-accent-text">{action.label}</Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

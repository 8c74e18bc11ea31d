import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface DialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Without it the dialog is a notice with one button. */
  confirmation?: { label: string; onConfirm(): void; isLoading?: boolean };
  isDestructive?: boolean;
  dismissLabel?: string;
  onDismiss(): void;
}

/** A dialog that is open while it is mounted. */
export function Dialog({
  icon,
  title,
  message,
  confirmation,
  isDestructive = false,
  dismissLabel = confirmation ? 'Cancel' : 'OK',
  onDismiss,
}: DialogProps) {
  const isLoading = confirmation?.isLoading ?? false;

  function handleDismiss() {
    if (!isLoading) onDismiss();
  }

  return (
    <Overlay onDismiss={handleDismiss}>
      <View className="flex-1 items-center justify-center px-6 py-16" pointerEvents="box-none">
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={handleDismiss}
          className="w-full max-w-sm shrink rounded-sheet border border-border bg-surface"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="items-center p-6">
            <View
              className={`mb-4 rounded-full p-4 ${isDestructive ? 'bg-danger/15' : 'bg-accent/15'}`}
            >
              <Icon icon={icon} size={26} color={isDestructive ? 'danger' : 'accent-text'} />
            </View>
            <Text variant="heading" role="heading" className="text-center text-xl">
              {title}
            </Text>
            <Text className="mt-2 text-center text-secondary">{message}</Text>
            <View className="mt-6 gap-2.5 self-stretch">
              {confirmation && (
                <Button
                  label={confirmation.label}
                  variant={isDestructive ? 'danger' : 'primary'}
                  isLoading={isLoading}
                  onPress={confirmation.onConfirm}
                />
              )}
              <Button
                label={dismissLabel}
                variant="secondary"
                isDisabled={isLoading}
                onPress={onDismiss}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

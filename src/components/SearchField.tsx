import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { mergeClasses } from './mergeClasses';
import { usePalette, useThemeName } from './theme/ThemeScope';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  isDisabled = false,
  className,
}: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-2.5 rounded-button border border-track bg-surface pl-4',
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <Icon icon={Search} color="secondary" size={18} />
      <TextInput
        aria-label={label}
        aria-disabled={isDisabled}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        keyboardAppearance={useThemeName() === 'dark' ? 'dark' : 'light'}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        editable={!isDisabled}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="min-w-0 flex-1 self-stretch font-regular text-[16px] text-foreground outline-none"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="secondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

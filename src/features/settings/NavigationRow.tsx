import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Text } from '@/components/Text';

/** A row that opens a sheet or a screen. `value` is the setting's current value. */
export function NavigationRow({
  value,
  ...props
}: Omit<ListRowProps, 'trailing'> & { value?: string }) {
  return (
    <ListRow
      {...props}
      aria-label={value ? `${props.title}, ${value}` : props.title}
      trailing={
        <View className="flex-row items-center gap-1">
          {value !== undefined && <Text className="text-secondary">{value}</Text>}
          <Icon icon={ChevronRight} color="secondary" size={18} />
        </View>
      }
    />
  );
}

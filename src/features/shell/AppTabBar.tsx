import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Library from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';

import { TabBar, type TabBarItem } from '@/components/TabBar';
import { useResumeReading } from '@/features/library/useResumeReading';

export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const resumeReading = useResumeReading();
  const createTab = (routeName: string, label: string, icon: LucideIcon): TabBarItem => ({
    label,
    icon,
    isActive: state.routes[state.index]?.name === routeName,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <TabBar
      items={[
        createTab('index', 'Library', Library),
        createTab('notes', 'Notes', Highlighter),
        { label: 'Read', icon: BookOpen, isRaised: true, onPress: resumeReading },
        createTab('dashboard', 'Dashboard', ChartNoAxesColumn),
        createTab('settings', 'Settings', Settings),
      ]}
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/components/format';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Screen, useBottomPadding } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { NavigationRow } from '../NavigationRow';
import licences from './generated/licences.json';

type Package = (typeof licences.packages)[number];

function Divider() {
  return <View className="h-px bg-border" />;
}

export function LicencesScreen() {
  const paddingBottom = useBottomPadding();
  const [openPackage, setOpenPackage] = useState<Package | null>(null);

  return (
    <Screen>
      <StackHeader
        title="Open-source licences"
        subtitle={formatCount(licences.packages.length, 'package')}
      />
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="prose" className="pb-3 pt-2 text-secondary">
            Hitherto is built on software and typefaces that their authors share freely. Thank you.
          </Text>
        }
        renderItem={({ item }) => (
          <NavigationRow
            title={item.name}
            description={`${item.version} · ${item.licence}`}
            onPress={() => setOpenPackage(item)}
          />
        )}
      />
      {openPackage && (
        <BottomSheet title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <Text variant="secondary" selectable>
            {licences.texts[openPackage.textIndex]}
          </Text>
        </BottomSheet>
      )}
    </Screen>
  );
}

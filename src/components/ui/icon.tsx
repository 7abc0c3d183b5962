import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SymbolView, type SFSymbol } from 'expo-symbols';
import { Platform } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Where iOS has a convention of its own. Other icons are the same everywhere. */
const IOS_SYMBOLS: Partial<Record<IconName, SFSymbol>> = {
  'arrow-left': 'chevron.left',
  'cog-outline': 'gearshape',
  'compass-outline': 'safari',
  'book-open-page-variant-outline': 'book',
  'cards-outline': 'rectangle.on.rectangle.angled',
  'delete-outline': 'trash',
  magnify: 'magnifyingglass',
  'share-variant-outline': 'square.and.arrow.up',
  'volume-high': 'speaker.wave.2',
};

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const tint = usePalette()[color];
  const symbol = Platform.OS === 'ios' && IOS_SYMBOLS[name];
  return symbol ? (
    <SymbolView name={symbol} size={size} tintColor={tint} accessibilityElementsHidden />
  ) : (
    <MaterialCommunityIcons name={name} size={size} color={tint} aria-hidden />
  );
}

import { StyleSheet, View } from 'react-native';

import type { Band } from '@/domain/bands';
import { useTheme } from '@/hooks/useTheme';

import type { Icon } from './icons';

interface IconTileProps {
  icon: Icon;
  size?: number;
  /** Colors the tile. The default is the primary color. */
  band?: Band;
}

export function IconTile({ icon: TileIcon, size = 44, band }: IconTileProps) {
  const { colors, bands } = useTheme();
  const { tint, text } = band ? bands[band] : { tint: colors.primaryTint, text: colors.primary };
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint },
      ]}
    >
      <TileIcon size={size * 0.46} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

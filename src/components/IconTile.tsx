import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

const TILE_SIZES = {
  row: { side: 36, iconSize: 19, borderRadius: radius.tile },
  tool: { side: 48, iconSize: 23, borderRadius: radius.control },
  hero: { side: 100, iconSize: 44, borderRadius: radius.pill },
};

interface IconTileProps {
  icon: IconName;
  size?: keyof typeof TILE_SIZES;
  tone?: Tone;
}

export function IconTile({ icon, size = 'row', tone = 'quiet' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  onPress,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={foreground}>
          {message}
        </AppText>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});

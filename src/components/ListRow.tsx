import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowChevron } from './RowChevron';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** `value` and `accessory` are at the end of the row. With large text they are below the title. */
  value?: string;
  accessory?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  accessory,
  trailing,
  onPress,
  isDisabled = false,
  role = 'button',
  isChecked,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const details = (
    <>
      {value !== undefined && (
        <AppText color="textSecondary" numberOfLines={2} style={!isLargeText && styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
    </>
  );
  const defaultTrailing =
    role === 'button' ? (
      onPress && <RowChevron />
    ) : (
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? 'accent' : 'textDisabled'}
      />
    );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && <View style={styles.stacked}>{details}</View>}
      </View>
      {!isLargeText && details}
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  stacked: { alignItems: 'flex-start' },
  value: { maxWidth: '40%', textAlign: 'right' },
  disabled: { opacity: 0.5 },
});

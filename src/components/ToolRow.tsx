import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface Tool {
  label: string;
  icon: IconName;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

/** Labelled 48 pt tiles, evenly spread. They wrap when large text makes them too wide. */
export function ToolRow({ tools }: { tools: Tool[] }): ReactNode {
  const hasEqualWidths = useWindowDimensions().fontScale <= 1;
  return (
    <View style={styles.row}>
      {tools.map(({ label, icon, onPress, tone, isDisabled = false }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.tool, hasEqualWidths && styles.equalWidth, isDisabled && styles.disabled]}
        >
          <IconTile icon={icon} size="tool" tone={tone} />
          <AppText variant="caption" isCentered style={hasEqualWidths && styles.wideLabel}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  tool: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  equalWidth: { flexBasis: 0 },
  // A long label takes the room that its shorter neighbors leave.
  wideLabel: { marginHorizontal: -spacing.md },
  disabled: { opacity: 0.4 },
});

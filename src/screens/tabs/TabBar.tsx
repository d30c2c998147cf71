import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { openCapture } from '../../navigation/routes';
import { contentColumn, radius, shadows, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const TAB_ICONS = {
  index: 'home',
  folders: 'folder',
  search: 'search',
  settings: 'settings',
} as const;
const SCAN_BUTTON_SIZE = 56;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const tabs = state.routes.map((route, routeIndex) => {
    const name = route.name as keyof typeof TAB_ICONS;
    const isSelected = routeIndex === state.index;
    const color = isSelected ? 'accent' : 'textSecondary';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigateToTab(route.key)}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`shell.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        <View style={styles.side}>{tabs.slice(0, 2)}</View>
        <Touchable
          role="tab"
          aria-label={t('shell.newScan')}
          onPress={() => openCapture()}
          style={[styles.scanButton, { backgroundColor: colors.primary }]}
        >
          <Icon name="scan" size={28} color="onPrimary" />
        </Touchable>
        <View style={styles.side}>{tabs.slice(2)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row' },
  side: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    marginTop: -20,
    marginHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    boxShadow: shadows.primary,
  },
});

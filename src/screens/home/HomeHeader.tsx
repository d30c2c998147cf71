import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSetting';
import { useSideInsets } from '../../hooks/useSideInsets';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface HomeHeaderProps {
  destinationName: string;
  onChooseDestination(): void;
}

export function HomeHeader({ destinationName, onChooseDestination }: HomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const sideInsets = useSideInsets(spacing.lg);
  const [layout, setLayout] = useSetting('homeLayout');
  const otherLayout = layout === 'list' ? 'grid' : 'list';
  return (
    <View
      style={[
        styles.header,
        sideInsets,
        { paddingTop: top + spacing.md, backgroundColor: colors.primary },
      ]}
    >
      <View style={styles.titles}>
        <AppText role="heading" variant="title" color="onPrimary">
          {t('common.appName')}
        </AppText>
        <Touchable
          hitSlop={spacing.md}
          onPress={() => onChooseDestination()}
          style={styles.selector}
        >
          <AppText variant="secondary" color="onPrimary">
            {t('home.filingInto')}
          </AppText>
          <View style={styles.destination}>
            <AppText
              variant="secondaryStrong"
              color="onPrimary"
              numberOfLines={1}
              style={styles.name}
            >
              {destinationName}
            </AppText>
            <Icon name="chevron-down" size={14} color="onPrimary" />
          </View>
        </Touchable>
      </View>
      <IconButton
        icon={`${otherLayout}-outline`}
        accessibilityLabel={t(`home.showAs.${otherLayout}`)}
        color="onPrimary"
        backgroundColor="primaryOverlay"
        onPress={() => setLayout(otherLayout)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, alignItems: 'flex-start', paddingLeft: spacing.xs },
  selector: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  destination: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme/metrics';
import { ScanIllustration } from './ScanIllustration';

/** Breaks the title into two lines of similar length, at the default text size. */
const TITLE_WIDTH = 280;

interface OnboardingLayoutProps {
  children: ReactNode;
  actions: ReactNode;
  /** Shrinks the illustration on a phone. */
  hasLongContent: boolean;
}

/** A wide window has the illustration beside the text, and `actions` directly below the text. */
export function OnboardingLayout({
  children,
  actions,
  hasLongContent,
}: OnboardingLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const statusBarSpacer = <View style={{ height: top }} />;
  const title = (
    <AppText
      role="heading"
      variant="largeTitle"
      isCentered={!isWideLayout}
      style={[{ maxWidth: TITLE_WIDTH * fontScale }, !isWideLayout && styles.centered]}
    >
      {t('onboarding.title')}
    </AppText>
  );

  if (isWideLayout) {
    return (
      <Screen header={statusBarSpacer}>
        <View style={styles.panes}>
          <ScanIllustration size={Math.min(width * 0.4, height * 0.75)} />
          <View style={styles.textPane}>
            <ScrollColumn contentStyle={[styles.content, styles.wideContent]}>
              {title}
              {children}
              <View style={styles.wideActions}>{actions}</View>
            </ScrollColumn>
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen
      header={statusBarSpacer}
      footer={
        <BottomBar hasDivider={false}>
          <View style={styles.actions}>{actions}</View>
        </BottomBar>
      }
    >
      <ScrollColumn contentStyle={styles.content}>
        <ScanIllustration size={height * (hasLongContent ? 0.22 : 0.34)} />
        {title}
        {children}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  centered: { alignSelf: 'center' },
  actions: { gap: spacing.md, paddingHorizontal: spacing.sm },
  panes: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingLeft: spacing.xl,
  },
  textPane: { flex: 1, maxWidth: 420 },
  wideContent: { paddingTop: spacing.lg },
  wideActions: { gap: spacing.md },
});

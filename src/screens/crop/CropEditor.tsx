import * as Haptics from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ControlLayout } from '../../components/ControlLayout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Draft } from '../../core/model/draft';
import { getRectCorners, UNIT_RECT } from '../../core/model/geometry';
import { type Page, resolvePageGeometry } from '../../core/model/page';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { navigateBack } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeContext';
import { cropPage } from '../../workflows/drafts/editPages';
import { CropFrame } from './CropFrame';

const WHOLE_IMAGE = getRectCorners(UNIT_RECT);

/** Only Done changes the page. */
export function CropEditor({ draft, page }: { draft: Draft; page: Page }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const showError = useShowError();
  const isLandscape = useIsLandscape();
  const { size: canvasSize, onLayout } = useLayoutSize();
  const [manualCorners, setManualCorners] = useState(page.manualCorners);
  const corners = resolvePageGeometry({ ...page, manualCorners }).corners ?? WHOLE_IMAGE;

  function applyCrop(): void {
    cropPage(runtime, draft.id, page.id, manualCorners).catch(showError);
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    navigateBack();
  }

  const header = (
    <ScreenHeader
      title={t('pages.tools.crop')}
      subtitle={t('common.pagePosition', {
        pageNumber: draft.pages.indexOf(page) + 1,
        pageCount: draft.pages.length,
      })}
      leadingAction="close"
    />
  );
  const controls = (
    <>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('pages.crop.hint')}
      </AppText>
      <ButtonRow>
        <Button
          label={t('pages.crop.reset')}
          icon="arrow-undo-outline"
          tone="quiet"
          isDisabled={manualCorners === null}
          onPress={() => setManualCorners(null)}
        />
        <Button
          label={t('pages.crop.wholeImage')}
          icon="expand-outline"
          tone="quiet"
          onPress={() => setManualCorners(WHOLE_IMAGE)}
        />
      </ButtonRow>
      <Button label={t('common.done')} onPress={applyCrop} />
    </>
  );
  return (
    <Screen header={header}>
      <ControlLayout controls={controls} hasSidebar={isLandscape}>
        <View
          testID="crop-canvas"
          onLayout={onLayout}
          style={[styles.canvas, { backgroundColor: colors.canvas }]}
        >
          {canvasSize.width > 0 && (
            <CropFrame
              page={page}
              canvasSize={canvasSize}
              corners={corners}
              onChange={setManualCorners}
            />
          )}
        </View>
      </ControlLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { StoredImage } from '../../../core/model/page';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { spacing } from '../../../theme/metrics';
import type { DiagramStatus } from '../useParsedDiagram';
import { DiagramPreview } from './DiagramPreview';
import { Panel } from './Panel';
import { PhotoView } from './PhotoView';

const VIEW_NAMES = ['preview', 'photo'] as const;

interface PreviewAreaProps {
  status: DiagramStatus;
  photo: StoredImage | null;
  isEditing: boolean;
  isEnlarged: boolean;
  onEnlargedChange(isEnlarged: boolean): void;
}

/** A tablet shows the preview and the photo together. A phone switches between them. */
export function PreviewArea({
  status,
  photo,
  isEditing,
  isEnlarged,
  onEnlargedChange,
}: PreviewAreaProps): ReactNode {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('preview');
  const isShortWindow = useIsShortWindow();
  const isTablet = useIsWideLayout() && !isShortWindow;
  const canSwitch = photo !== null && !isTablet;
  const isPhotoSelected = canSwitch && viewName === 'photo';
  return (
    <View style={[styles.area, isTablet && isEnlarged && styles.row]}>
      {canSwitch && !isEditing && (
        <SegmentedControl
          accessibilityLabel={t('diagram.view.label')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`diagram.view.${value}`) }))}
          value={viewName}
          onChange={(name) => setViewName(name)}
        />
      )}
      <Panel>
        {isPhotoSelected ? <PhotoView photo={photo} /> : <DiagramPreview status={status} />}
        <View style={styles.corner}>
          {!isEditing && (
            <IconButton
              icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
              color="textSecondary"
              accessibilityLabel={t(`diagram.view.${isEnlarged ? 'shrink' : 'enlarge'}`)}
              onPress={() => onEnlargedChange(!isEnlarged)}
            />
          )}
          {isEditing && canSwitch && (
            <IconButton
              icon={isPhotoSelected ? 'git-network-outline' : 'image-outline'}
              color="accent"
              backgroundColor="accentContainer"
              accessibilityLabel={t(
                `diagram.view.${isPhotoSelected ? 'showPreview' : 'showPhoto'}`,
              )}
              onPress={() => setViewName(isPhotoSelected ? 'preview' : 'photo')}
            />
          )}
        </View>
      </Panel>
      {photo && isTablet && (
        <Panel>
          <PhotoView photo={photo} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row' },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

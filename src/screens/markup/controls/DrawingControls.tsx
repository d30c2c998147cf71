import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { StrokeAction, StrokeHistory } from '../../../core/markup/strokeHistory';
import { spacing } from '../../../theme/metrics';
import type { ToolSelection } from '../useToolSelection';
import { ColorPicker } from './ColorPicker';
import { SizePicker } from './SizePicker';
import { ToolPicker } from './ToolPicker';

interface DrawingControlsProps {
  selection: ToolSelection;
  history: StrokeHistory;
  isHistoryLocked: boolean;
  dispatchAction(action: StrokeAction): void;
}

export function DrawingControls({
  selection,
  history,
  isHistoryLocked,
  dispatchAction,
}: DrawingControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ToolPicker selection={selection} />
      <ColorPicker selection={selection} />
      <View style={styles.row}>
        <SizePicker selection={selection} />
        <IconButton
          icon="arrow-undo"
          accessibilityLabel={t('common.undo')}
          isDisabled={isHistoryLocked || history.undoStack.length === 0}
          onPress={() => dispatchAction({ type: 'undo' })}
        />
        <IconButton
          icon="arrow-redo"
          accessibilityLabel={t('markup.redo')}
          isDisabled={isHistoryLocked || history.redoStack.length === 0}
          onPress={() => dispatchAction({ type: 'redo' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme/metrics';
import { EditorStatus } from './editor/EditorStatus';
import { KeyRow } from './editor/KeyRow';
import { SourceEditor } from './editor/SourceEditor';
import { useSourceInput } from './editor/useSourceInput';
import { EditorHeader } from './EditorHeader';
import { PhotoMenu, type PhotoMenuProps } from './PhotoMenu';
import { PreviewArea } from './preview/PreviewArea';
import { SaveBar } from './saving/SaveBar';
import { TargetRow } from './saving/TargetRow';
import { useParsedDiagram } from './useParsedDiagram';

export function DiagramEditor({ draft, ...photoActions }: PhotoMenuProps): ReactNode {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const status = useParsedDiagram(draft.diagramSource);
  const sourceInput = useSourceInput(draft);
  const { isEditing, finishEditing, pressKey } = sourceInput;
  const [isPreviewEnlarged, setIsPreviewEnlarged] = useState(false);

  const doneButton = (
    <IconButton
      icon="checkmark"
      color="onPrimary"
      backgroundColor="primary"
      accessibilityLabel={t('common.done')}
      onPress={finishEditing}
    />
  );
  // In landscape, a phone's keyboard leaves room for the editor only without the header.
  const isHeaderHidden = isEditing && isShortWindow;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={
          !isHeaderHidden && (
            <EditorHeader
              draft={draft}
              trailing={isEditing ? doneButton : <PhotoMenu draft={draft} {...photoActions} />}
            />
          )
        }
        footer={
          isEditing ? (
            <KeyRow onKeyPress={pressKey} trailing={isHeaderHidden && doneButton} />
          ) : (
            <SaveBar draft={draft} isSavable={status.isSavable} />
          )
        }
      >
        <View style={[styles.content, isWideLayout && styles.wideContent]}>
          <PreviewArea
            status={status}
            photo={draft.photo}
            isEditing={isEditing}
            isEnlarged={isPreviewEnlarged}
            onEnlargedChange={setIsPreviewEnlarged}
          />
          {!isPreviewEnlarged && (
            <View style={[styles.controls, isEditing && !isWideLayout && styles.editingControls]}>
              <SourceEditor
                source={draft.diagramSource}
                errorLineNumber={status.problem?.lineNumber ?? null}
                sourceInput={sourceInput}
                footer={!isHeaderHidden && <EditorStatus draft={draft} status={status} />}
              />
              {!isEditing && <TargetRow draft={draft} />}
            </View>
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  wideContent: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.xs },
  controls: { flex: 1, gap: spacing.sm },
  editingControls: { flex: 1.5 },
});

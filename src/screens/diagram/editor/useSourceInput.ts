import { useEffect, useRef, useState, type ComponentProps, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { SIZE_PROBLEM } from '../../../core/diagram/diagramProblem';
import { MAX_SOURCE_LENGTH } from '../../../core/diagram/flowchart';
import {
  computeLineNumber,
  insertSnippet,
  restorePlainPunctuation,
  type Snippet,
  type TextSelection,
} from '../../../core/diagram/sourceEditing';
import type { DiagramDraft } from '../../../core/model/diagramDraft';
import { useUpdateDiagram } from '../useUpdateDiagram';
import { describeProblem } from './describeProblem';

export interface SourceInput {
  /** True from focusing the input until Done, or until the keyboard is dismissed. */
  isEditing: boolean;
  caretLineNumber: number;
  inputProps: ComponentProps<typeof TextInput>;
  pressKey(snippet: Snippet): void;
  finishEditing(): void;
}

export function useSourceInput({ id, diagramSource, isSaving }: DiagramDraft): SourceInput {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateDiagram = useUpdateDiagram(id);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [selection, setSelection] = useState<TextSelection>({ start: 0, end: 0 });
  // The selection is controlled only after a key press, since that interferes with fast typing.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);

  // Android's back button hides the keyboard and leaves the input focused.
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsEditing(false)),
      Keyboard.addListener('keyboardDidShow', () =>
        setIsEditing(inputRef.current?.isFocused() ?? false),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  function changeSource(source: string): void {
    const isTooLong = source.length > Math.max(MAX_SOURCE_LENGTH, diagramSource.length);
    if (isTooLong) showToast({ message: describeProblem(t, SIZE_PROBLEM), isError: true });
    else updateDiagram({ diagramSource: restorePlainPunctuation(source) });
  }

  return {
    isEditing,
    caretLineNumber: computeLineNumber(diagramSource, selection.end),
    inputProps: {
      ref: inputRef,
      value: diagramSource,
      readOnly: isSaving,
      selection: isSelectionControlled ? selection : undefined,
      onFocus: () => setIsEditing(!isSaving),
      onChangeText: (source) => {
        setIsSelectionControlled(false);
        changeSource(source);
      },
      onSelectionChange: ({ nativeEvent }) => {
        setIsSelectionControlled(false);
        setSelection(nativeEvent.selection);
      },
    },
    pressKey: (snippet) => {
      const { source, caretIndex } = insertSnippet(diagramSource, selection, snippet);
      inputRef.current?.focus();
      changeSource(source);
      setSelection({ start: caretIndex, end: caretIndex });
      setIsSelectionControlled(true);
    },
    finishEditing: () => {
      inputRef.current?.blur();
      setIsEditing(false);
    },
  };
}

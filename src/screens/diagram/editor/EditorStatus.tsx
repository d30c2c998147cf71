import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import type { DiagramDraft } from '../../../core/model/diagramDraft';
import { TONE_COLORS, type ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import type { DiagramStatus } from '../useParsedDiagram';
import { useUpdateDiagram } from '../useUpdateDiagram';
import { describeProblem } from './describeProblem';

/** A larger message would leave no room for the line that it is about. */
const MAX_MESSAGE_FONT_SCALE = 1.4;

interface StatusLineProps {
  icon: IconName;
  message: string;
  foreground?: ColorName;
  background?: ColorName;
  onDismiss?(): void;
}

function StatusLine({
  icon,
  message,
  foreground = 'textSecondary',
  background = 'card',
  onDismiss,
}: StatusLineProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.line, { backgroundColor: colors[background], borderColor: colors.border }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        aria-live="polite"
        variant="secondaryMedium"
        color={foreground}
        maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {onDismiss && (
        <IconButton
          icon="close"
          color={foreground}
          backgroundColor={background}
          accessibilityLabel={t('diagram.editor.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

interface EditorStatusProps {
  draft: DiagramDraft;
  status: DiagramStatus;
}

/** The source's problem, else the advice after a conversion, else the diagram's size. */
export function EditorStatus({
  draft: { id, conversionOutcome },
  status: { problem, validDiagram },
}: EditorStatusProps): ReactNode {
  const { t } = useTranslation();
  const updateDiagram = useUpdateDiagram(id);
  if (problem) {
    return (
      <StatusLine icon="alert-circle" foreground="error" message={describeProblem(t, problem)} />
    );
  }
  if (conversionOutcome) {
    return (
      <StatusLine
        icon={conversionOutcome === 'converted' ? 'eye-outline' : 'information-circle-outline'}
        message={t(`diagram.outcomes.${conversionOutcome}`)}
        {...TONE_COLORS[conversionOutcome === 'labelsOnly' ? 'quiet' : 'warning']}
        onDismiss={() => updateDiagram({ conversionOutcome: null })}
      />
    );
  }
  if (!validDiagram) return null;
  const { nodes, edges } = validDiagram.flowchart;
  if (edges.length === 0) {
    return <StatusLine icon="bulb-outline" message={t('diagram.editor.example')} />;
  }
  const counts = [
    t('diagram.editor.nodeCount', { count: nodes.length }),
    t('diagram.editor.edgeCount', { count: edges.length }),
  ];
  return <StatusLine icon="checkmark-circle" foreground="success" message={counts.join(' · ')} />;
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderTopWidth: 1,
  },
  // Inter would draw "-->" as one arrow, which users cannot type.
  message: { flex: 1, padding: spacing.sm, fontVariant: ['no-contextual'] },
});

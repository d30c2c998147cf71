import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { navigateBack } from '../../navigation/routes';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { RedactionList } from './RedactionList';
import type { RedactLayoutProps } from './redactLayoutProps';
import { RedactToolbar } from './RedactToolbar';

const CARD_HEIGHT = 62;
/** One card and the top of the next, which shows that the list scrolls. */
const SCROLLING_LIST_HEIGHT = 96;

export function CompactLayout(props: RedactLayoutProps): ReactNode {
  const { header, canvas, box, redactions, onUndo } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // The unconfirmed box does not count, so the page keeps still between the drag and the scribble.
  const listHeight = redactions.length > 1 ? SCROLLING_LIST_HEIGHT : CARD_HEIGHT;
  // With large text, Undo has a line of its own.
  const undoHeight = useIsLargeText() ? MIN_TOUCH_SIZE : 0;
  const footer = (
    <BottomBar>
      <RedactionList
        redactions={redactions}
        box={box}
        onUndo={onUndo}
        style={{ height: listHeight * Math.max(1, fontScale) + undoHeight }}
      />
      <Button label={t('common.done')} onPress={navigateBack} />
    </BottomBar>
  );
  return (
    <Screen header={header} footer={footer} contentColor="canvas">
      {canvas}
      <RedactToolbar {...props} />
    </Screen>
  );
}

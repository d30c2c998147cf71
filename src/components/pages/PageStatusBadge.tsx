import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../core/model/page';
import { getPageStatus, type PageStatus } from '../../core/model/pageStatus';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';

type DisplayStatus = Exclude<PageStatus, 'pending'> | 'waiting' | 'reading';

const STATUS_TONES: Record<Exclude<DisplayStatus, 'ready'>, Tone> = {
  waiting: 'neutral',
  reading: 'accent',
  noText: 'neutral',
  blank: 'warning',
  textFailed: 'warning',
  failed: 'error',
};

/** `isProcessing` is true for the queue's active page. */
export function getDisplayStatus(page: Page, isProcessing: boolean): DisplayStatus {
  const status = getPageStatus(page);
  if (status !== 'pending') return status;
  return isProcessing ? 'reading' : 'waiting';
}

interface PageStatusBadgeProps {
  status: DisplayStatus;
  /** The distance from the bottom of the parent, over which the badge is centered. */
  bottom: number;
}

export function PageStatusBadge({ status, bottom }: PageStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  return (
    <View style={[styles.anchor, { bottom }]}>
      <Badge label={t(`pages.status.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Introduction } from '../../components/Introduction';
import type { PageMode } from '../../core/model/page';
import { FramedPageIllustration } from './FramedPageIllustration';

/** The illustration's share of the window's height. */
const ILLUSTRATION_HEIGHT_RATIO = 0.34;

/** Shows and says what a page will look like in `mode`. */
export function ModePreview({ mode }: { mode: PageMode }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Introduction
      illustration={
        <FramedPageIllustration
          height={height * ILLUSTRATION_HEIGHT_RATIO}
          hasColor={mode !== 'bw'}
        />
      }
      title={t('capture.ready')}
      message={t(`capture.modeDescriptions.${mode}`)}
    />
  );
}

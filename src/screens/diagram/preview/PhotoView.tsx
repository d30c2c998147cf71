import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageImage } from '../../../components/PageImage';
import { ZoomableView } from '../../../components/zoom/ZoomableView';
import type { StoredImage } from '../../../core/model/page';

export function PhotoView({ photo }: { photo: StoredImage }): ReactNode {
  const { t } = useTranslation();
  return (
    <ZoomableView naturalSize={photo}>
      {(size) => (
        <PageImage
          path={photo.path}
          size={size}
          accessibilityLabel={t('diagram.view.photoLabel')}
        />
      )}
    </ZoomableView>
  );
}

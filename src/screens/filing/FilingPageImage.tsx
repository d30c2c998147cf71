import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { PageImage } from '../../components/PageImage';
import { Spinner } from '../../components/Spinner';
import type { Size } from '../../core/model/geometry';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { FilingPage } from '../../workflows/filings/openFilingPages';

export function FilingPageImage({ page, size }: { page: FilingPage; size: Size }): ReactNode {
  const { value: path, isLoading, failure } = useAsyncValue(page.renderImage);
  return (
    <PageImage path={isLoading ? null : path} size={size}>
      {isLoading && <Spinner color="primary" />}
      {failure && <Icon name="alert-circle-outline" size={28} color="textDisabled" />}
    </PageImage>
  );
}

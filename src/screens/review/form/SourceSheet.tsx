import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Sheet, type SheetVisibility } from '../../../components/sheet/Sheet';
import { useDeferredAction } from '../../../components/sheet/useDeferredAction';
import type { Page } from '../../../core/model/page';
import type { PropertyData, PropertyValue } from '../../../core/model/property';
import { CandidateList } from './CandidateList';
import { PageExcerpt } from './PageExcerpt';

interface SourceSheetProps extends SheetVisibility {
  property: PropertyValue;
  pages: Page[];
  onChange(value: PropertyData): void;
  onEdit(): void;
}

export function SourceSheet({
  property,
  pages,
  onChange,
  onEdit,
  ...visibility
}: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(visibility.onClose);
  const { key, region, isFound } = property;
  return (
    <Sheet {...visibility} title={key} onDismissed={runDeferredAction}>
      {!isFound && <Banner message={t('review.sourceDescriptions.notFound')} />}
      {region && <PageExcerpt page={pages[region.pageIndex]} region={region} />}
      <CandidateList
        property={property}
        onChoose={(value) => closeThenRun(() => onChange(value))}
        onEnterValue={() => closeThenRun(onEdit)}
      />
    </Sheet>
  );
}

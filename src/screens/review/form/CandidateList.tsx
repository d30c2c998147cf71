import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { PropertyData, PropertyValue, ValueCandidate } from '../../../core/model/property';
import { SOURCE_BADGES } from './sourceBadges';
import { useFormatValue } from './useFormatValue';

interface CandidateListProps {
  property: PropertyValue;
  onChoose(value: PropertyData): void;
  onEnterValue(): void;
}

/** The current value and the other values that were found, each one tap away. */
export function CandidateList({ property, onChoose, onEnterValue }: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useFormatValue(property);
  const candidates: ValueCandidate[] = [property, ...property.alternatives].filter(
    ({ value }) => formatValue(value) !== '',
  );
  const describeSource = ({ source, region }: ValueCandidate): string =>
    [
      t(`review.sourceDescriptions.${source}`),
      ...(region ? [t('common.pageNumber', { pageNumber: region.pageIndex + 1 })] : []),
    ].join(' · ');
  return (
    <ListGroup>
      {candidates.map((candidate) => (
        <ListRow
          key={JSON.stringify(candidate.value)}
          role="radio"
          title={formatValue(candidate.value)}
          subtitle={describeSource(candidate)}
          {...SOURCE_BADGES[candidate.source]}
          isChecked={candidate === property}
          onPress={() => onChoose(candidate.value)}
        />
      ))}
      {property.type !== 'checkbox' && (
        <ListRow title={t('review.enterValue')} icon="create-outline" onPress={onEnterValue} />
      )}
    </ListGroup>
  );
}

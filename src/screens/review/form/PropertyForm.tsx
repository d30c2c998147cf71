import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { useSheet } from '../../../components/sheet/useSheet';
import { TextButton } from '../../../components/TextButton';
import type { PropertyData, PropertyValue } from '../../../core/model/property';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useRuntime } from '../../../hooks/useRuntime';
import { useShowError } from '../../../hooks/useShowError';
import { buildPropertyEdits, removeAddedProperty } from '../../../workflows/saving/editProperties';
import { spacing } from '../../../theme/metrics';
import { TemplateControl } from '../template/TemplateControl';
import type { Review } from '../useReview';
import { AddPropertySheet } from './AddPropertySheet';
import { CandidateList } from './CandidateList';
import { PropertyRow } from './PropertyRow';
import { SourceSheet } from './SourceSheet';
import { ValueSheet } from './ValueSheet';

interface PropertyFormProps {
  review: Review;
  /** In the wide layout, the property whose source is shown on the page beside the form. */
  selectedKey: string | null;
  onSelectProperty(property: PropertyValue | null): void;
}

export function PropertyForm({
  review,
  selectedKey,
  onSelectProperty,
}: PropertyFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const isWideLayout = useIsWideLayout();
  const {
    draft,
    plan: { properties },
    isReading,
    applyEdits,
  } = review;
  const addedKeys = draft.edits.addedKeys ?? [];
  const valueSheet = useSheet<string>();
  const sourceSheet = useSheet<string>();
  const addSheet = useSheet();
  const editedProperty = properties.find(({ key }) => key === valueSheet.subject);
  const sourceProperty = properties.find(({ key }) => key === sourceSheet.subject);

  function changeValue(property: PropertyValue, value: PropertyData): void {
    applyEdits(buildPropertyEdits(draft, review.context, property, value));
  }

  function showSource(property: PropertyValue): void {
    if (isWideLayout) onSelectProperty(property.key === selectedKey ? null : property);
    else sourceSheet.openSheet(property.key);
  }

  function removeProperty({ key }: PropertyValue): void {
    valueSheet.visibility.onClose();
    removeAddedProperty(runtime, draft.id, key).catch(showError);
  }

  return (
    <View>
      <TemplateControl review={review} />
      {properties.length > 0 && (
        <ListGroup>
          {properties.map((property) => (
            <View key={property.key}>
              <PropertyRow
                property={property}
                isReading={isReading}
                onChange={(value) => changeValue(property, value)}
                onEdit={() => valueSheet.openSheet(property.key)}
                onShowSource={() => showSource(property)}
              />
              {isWideLayout && property.key === selectedKey && (
                <View style={styles.candidates}>
                  <CandidateList
                    property={property}
                    onChoose={(value) => changeValue(property, value)}
                    onEnterValue={() => valueSheet.openSheet(property.key)}
                  />
                </View>
              )}
            </View>
          ))}
        </ListGroup>
      )}
      <TextButton label={t('review.addProperty.action')} onPress={addSheet.openSheet} />

      {editedProperty && (
        <ValueSheet
          key={`value-${valueSheet.openCount}`}
          {...valueSheet.visibility}
          property={editedProperty}
          onChange={(value) => changeValue(editedProperty, value)}
          onRemove={
            addedKeys.includes(editedProperty.key)
              ? () => removeProperty(editedProperty)
              : undefined
          }
        />
      )}
      {sourceProperty && (
        <SourceSheet
          {...sourceSheet.visibility}
          property={sourceProperty}
          pages={draft.pages}
          onChange={(value) => changeValue(sourceProperty, value)}
          onEdit={() => valueSheet.openSheet(sourceProperty.key)}
        />
      )}
      <AddPropertySheet
        key={`add-${addSheet.openCount}`}
        {...addSheet.visibility}
        existingKeys={properties.map(({ key }) => key)}
        onAdd={(key) => applyEdits({ addedKeys: [...addedKeys, key] })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  candidates: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

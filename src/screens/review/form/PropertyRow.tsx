import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import type { PropertyData, PropertyValue } from '../../../core/model/property';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme/metrics';
import { ItemChips } from './ItemChips';
import { getSourceName, SOURCE_BADGES } from './sourceBadges';
import { useFormatValue } from './useFormatValue';

const ROW_HEIGHT = 52;

interface PropertyRowProps {
  property: PropertyValue;
  isReading: boolean;
  onChange(value: PropertyData): void;
  onEdit(): void;
  onShowSource(): void;
}

function PropertyInput({ property, onChange, onEdit }: PropertyRowProps): ReactNode {
  const { t } = useTranslation();
  const { key, type, value, currency } = property;
  const text = useFormatValue(property)(value);
  if (type === 'checkbox') {
    return (
      <Touchable
        role="checkbox"
        aria-label={key}
        aria-checked={value === true}
        onPress={() => onChange(value !== true)}
        style={styles.input}
      >
        <Icon
          name={value === true ? 'checkbox' : 'square-outline'}
          size={26}
          color={value === true ? 'accent' : 'textSecondary'}
        />
      </Touchable>
    );
  }
  const unit = typeof value === 'number' && currency !== null ? ` ${currency}` : '';
  const placeholder = t(`review.placeholders.${type}`);
  if (Array.isArray(value) && value.length > 0) {
    return (
      <ItemChips
        items={value}
        addLabel={`${key}: ${placeholder}`}
        onChange={onChange}
        onAdd={onEdit}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${key}: ${text || placeholder}${unit}`}
      onPress={() => onEdit()}
      style={styles.input}
    >
      <AppText
        variant={text ? 'bodyMedium' : 'body'}
        color={text ? 'text' : 'textSecondary'}
        numberOfLines={3}
      >
        {text || placeholder}
        <AppText variant="secondaryMedium" color="textSecondary">
          {unit}
        </AppText>
      </AppText>
    </Touchable>
  );
}

function SourceButton({ property, isReading, onShowSource }: PropertyRowProps): ReactNode {
  const { t } = useTranslation();
  const sourceName = getSourceName(property);
  const label = t(`review.sources.${sourceName}`);
  if (isReading && !property.isFound) return <Spinner color="textSecondary" />;
  // Chips need the room, and the user knows their own tags.
  if (Array.isArray(property.value) && property.isFound && property.region === null) return null;
  return (
    <Touchable
      aria-label={t('review.showSource', { key: property.key, source: label })}
      onPress={() => onShowSource()}
      style={styles.source}
    >
      <Badge label={label} {...SOURCE_BADGES[sourceName]} />
    </Touchable>
  );
}

export function PropertyRow(props: PropertyRowProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <AppText color="textSecondary" style={!isStacked && styles.key}>
        {props.property.key}
      </AppText>
      <View style={[styles.controls, !isStacked && styles.fill]}>
        <PropertyInput {...props} />
        <SourceButton {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  stackedRow: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  key: { width: '24%', paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  input: { flex: 1, minHeight: ROW_HEIGHT, justifyContent: 'center', paddingVertical: spacing.sm },
  source: { maxWidth: '56%', minHeight: ROW_HEIGHT, justifyContent: 'center' },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  label?: string;
  footnote?: string;
}

/** A card of rows with dividers between them, under an upper-case label. */
export function ListGroup({ children, label, footnote }: ListGroupProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <Card>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  label: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  divider: { height: 1, marginHorizontal: spacing.md },
  footnote: { paddingHorizontal: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';

/** iOS draws a Text into one bitmap, and leaves it blank when that is too tall. */
const LINES_PER_CHUNK = 50;

interface LongTextProps {
  lines: string[];
  variant: TextVariant;
}

/** Selectable text of any length, padded like a row of a ListGroup. */
export function LongText({ lines, variant }: LongTextProps): ReactNode {
  const chunks = Array.from({ length: Math.ceil(lines.length / LINES_PER_CHUNK) }, (_, index) =>
    lines.slice(index * LINES_PER_CHUNK, (index + 1) * LINES_PER_CHUNK).join('\n'),
  );
  return (
    <View style={styles.container}>
      {chunks.map((chunk, chunkIndex) => (
        <AppText key={chunkIndex} selectable variant={variant}>
          {chunk}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.md } });

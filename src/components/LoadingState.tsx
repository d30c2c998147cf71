import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { centeredContent, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      <AppText variant="bodyMedium" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...centeredContent, gap: spacing.lg, padding: spacing.xl },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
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
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});

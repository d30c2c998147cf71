import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

interface ShutterButtonProps {
  isDisabled: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({ isDisabled, isBusy, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isDisabled ? colors.surfaceVariant : colors.onPrimary;
  return (
    <Touchable
      aria-label={t('capture.camera.takePhoto')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: color }]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        {isBusy && <Spinner color="primary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: 4, borderWidth: 4, borderRadius: radius.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

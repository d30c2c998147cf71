import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { returnToHome } from '../navigation/routes';
import { useTheme } from '../theme/ThemeContext';
import { FailureView } from './FailureView';
import { useAppActivity } from './useAppActivity';
import { useSystemRequests } from './useSystemRequests';

// These screens use horizontal drags, or must not be left by accident, so swiping back is off.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
const FULL_SCREEN_ROUTES = [
  'capture',
  'incoming-share',
  'markup',
  'draft/[draftId]/crop',
  'draft/[draftId]/redact',
  'draft/[draftId]/view',
];

function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureView onRetry={() => void retry()} onReturnHome={returnToHome} />;
}

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  useAppActivity();
  useSystemRequests();
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        ...(FULL_SCREEN_ROUTES.includes(route.name) && FULL_SCREEN_OPTIONS),
      })}
    />
  );
}

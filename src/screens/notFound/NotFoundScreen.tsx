import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { returnToHome } from '../../navigation/routes';

/** For an unknown route, and for a route whose record no longer exists. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <BottomBar hasDivider={false}>
          <Button label={t('shell.returnHome')} onPress={returnToHome} />
        </BottomBar>
      }
    >
      <ScrollColumn>
        <EmptyState
          icon="compass-outline"
          title={t('shell.notFound.title')}
          message={t('shell.notFound.message')}
        />
      </ScrollColumn>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';

export function EmptyEditor({ onAddPages }: { onAddPages(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('pages.title')} />}
      footer={
        <BottomBar hasDivider={false}>
          <Button label={t('pages.add.title')} icon="add" onPress={onAddPages} />
        </BottomBar>
      }
    >
      <ScrollColumn>
        <EmptyState
          icon="documents-outline"
          title={t('pages.empty.title')}
          message={t('pages.empty.message')}
        />
      </ScrollColumn>
    </Screen>
  );
}

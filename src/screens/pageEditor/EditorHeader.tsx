import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { formatDraftDetails } from '../../components/pages/formatDraftDetails';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Page } from '../../core/model/page';
import { useRuntime } from '../../hooks/useRuntime';

interface EditorHeaderProps {
  pages: Page[];
  onOpenMenu(): void;
}

export function EditorHeader({ pages, onOpenMenu }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <ScreenHeader
      title={t('pages.title')}
      subtitle={formatDraftDetails(runtime, pages)}
      hasDivider
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('common.moreActions')}
          onPress={onOpenMenu}
        />
      }
    />
  );
}

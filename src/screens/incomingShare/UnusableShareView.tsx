import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from '../../components/MessageScreen';
import { returnToHome } from '../../navigation/routes';

export function UnusableShareView({ reason }: { reason: 'unsupported' | 'empty' }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      title={t('capture.import')}
      controls={<Button label={t('shell.returnHome')} onPress={returnToHome} />}
    >
      <EmptyState
        icon="document-attach-outline"
        tone="warning"
        title={t(`capture.share.${reason}.title`)}
        message={t(`capture.share.${reason}.message`)}
      />
    </MessageScreen>
  );
}

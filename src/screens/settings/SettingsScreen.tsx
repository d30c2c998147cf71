import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitle } from '../../components/LargeTitle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useDestinations } from '../../hooks/useDestination';
import { AppearanceRow, DefaultModeRow, PaperSizeRow } from './choiceRows';
import { FileNameRow } from './FileNameRow';
import { LanguageModelRow } from './LanguageModelRow';
import { TextLanguagesRow } from './TextLanguagesRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const destinations = useDestinations();
  return (
    <Screen header={<LargeTitle title={t('settings.title')} />}>
      <ScrollColumn>
        <ListGroup label={t('settings.groups.scanning')}>
          <DefaultModeRow />
          <PaperSizeRow />
          <TextLanguagesRow />
        </ListGroup>
        <ListGroup label={t('settings.groups.filing')}>
          <FileNameRow />
          <LanguageModelRow />
          <ListRow
            icon="folder-outline"
            title={t('destinations.title')}
            value={String(destinations.length)}
            onPress={() => router.navigate('/folders')}
          />
        </ListGroup>
        <ListGroup label={t('settings.groups.app')}>
          <AppearanceRow />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.headline')}
            onPress={() => router.push('/privacy')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            onPress={() => router.push('/about')}
          />
        </ListGroup>
      </ScrollColumn>
    </Screen>
  );
}

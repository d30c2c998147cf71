import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';
import { spacing } from '../../theme/metrics';
import { PrivacyStatement } from './PrivacyStatement';

/** It states the facts of docs/privacy.md, and changes together with that page. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <ScrollColumn>
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('settings.privacy.headline')}
          message={t('settings.privacy.summary')}
        />
        <ListGroup label={t('settings.privacy.sections.exports')}>
          <PrivacyStatement name="save" icon="folder-outline" />
          <PrivacyStatement name="share" icon="share-outline" />
          <PrivacyStatement name="clipboard" icon="copy-outline" />
          <PrivacyStatement name="openNote" icon="reader-outline" />
        </ListGroup>
        <ListGroup label={t('settings.privacy.sections.storage')}>
          <PrivacyStatement name="drafts" icon="scan-outline" />
          <PrivacyStatement name="filings" icon="documents-outline" />
          <PrivacyStatement name="backups" icon="cloud-offline-outline" />
        </ListGroup>
        <ListGroup label={t('settings.privacy.sections.permissions')}>
          <PrivacyStatement name="camera" icon="camera-outline" />
          <PrivacyStatement name="pickers" icon="images-outline" />
        </ListGroup>
        <ListGroup
          label={t('settings.privacy.sections.system')}
          footnote={t('settings.privacy.systemFootnote')}
        >
          {Platform.OS !== 'ios' && (
            <PrivacyStatement name="playServices" icon="logo-google-playstore" />
          )}
          <PrivacyStatement name="languageModel" icon="sparkles-outline" />
          <PrivacyStatement name="cloudStorage" icon="cloud-download-outline" />
          <PrivacyStatement name="assistant" icon="mic-outline" />
        </ListGroup>
        <AppText variant="secondaryMedium" style={styles.independence}>
          {t('settings.about.independence')}
        </AppText>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ independence: { padding: spacing.xs } });

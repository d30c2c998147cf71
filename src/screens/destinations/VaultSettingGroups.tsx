import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import {
  LINK_PATH_FORMATS,
  type Destination,
  type VaultSettings,
} from '../../core/model/destination';
import { formatEmbedLink } from '../../core/vault/formatEmbedLink';
import {
  resolveAttachmentDirectory,
  resolveVaultSettings,
} from '../../core/vault/resolveVaultSettings';
import { joinPath } from '../../core/vault/vaultPath';
import { spacing } from '../../theme/metrics';
import { DirectoryOverrideRow } from './DirectoryOverrideRow';
import { OverrideRow } from './OverrideRow';
import { useUpdateOverrides } from './useUpdateOverrides';

function formatExampleLink(settings: VaultSettings, fileName: string): string {
  const { noteDirectory } = settings;
  return formatEmbedLink(settings, {
    attachmentPath: joinPath(
      resolveAttachmentDirectory(settings, noteDirectory),
      `${fileName}.pdf`,
    ),
    notePath: joinPath(noteDirectory, `${fileName}.md`),
  });
}

export function VaultSettingGroups({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const updateOverrides = useUpdateOverrides(destination.id);
  return (
    <>
      <ListGroup
        label={t('destinations.details.locationsLabel')}
        footnote={t('destinations.details.vaultFootnote')}
      >
        <DirectoryOverrideRow
          destination={destination}
          name="noteDirectory"
          icon="reader-outline"
          onSelect={(path) => updateOverrides({ noteDirectory: path })}
        />
        <DirectoryOverrideRow
          destination={destination}
          name="attachmentDirectory"
          icon="document-outline"
          presets={['.']}
          onSelect={(path) => updateOverrides({ attachmentDirectory: path })}
        />
        <DirectoryOverrideRow
          destination={destination}
          name="templateDirectories"
          icon="copy-outline"
          onSelect={(path) => updateOverrides({ templateDirectories: [path] })}
        />
      </ListGroup>
      <ListGroup label={t('destinations.details.linksLabel')}>
        <OverrideRow
          destination={destination}
          name="linkStyle"
          icon="link-outline"
          presets={['wiki', 'markdown']}
        />
        <OverrideRow
          destination={destination}
          name="linkPathFormat"
          icon="trail-sign-outline"
          presets={LINK_PATH_FORMATS}
        />
        <View accessible style={styles.example}>
          <AppText variant="secondary" color="textSecondary">
            {t('destinations.details.linkExample')}
          </AppText>
          <AppText variant="code">
            {formatExampleLink(resolveVaultSettings(destination), t('common.untitled.scan'))}
          </AppText>
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ example: { padding: spacing.md } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSheet } from '../../../components/sheet/useSheet';
import { TextButton } from '../../../components/TextButton';
import { describeFailure } from '../../../i18n/describeFailure';
import { spacing } from '../../../theme/metrics';
import type { Review } from '../useReview';
import { TemplateList } from './TemplateList';

/** The form's heading, with the template chooser where the Destination is a vault. */
export function TemplateControl({
  review: { destination, context, applyEdits },
}: {
  review: Review;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet, visibility } = useSheet();
  const { template, templateFailure, vaultSettings } = context;
  if (!destination || !vaultSettings.isVault)
    return <SectionTitle title={t('filing.properties')} />;

  const emptyLabel = templateFailure ? t('review.template.title') : t('review.template.none');
  const label = template ? t('review.template.button', { name: template.name }) : emptyLabel;
  return (
    <>
      <SectionTitle
        title={t('filing.properties')}
        trailing={<TextButton label={label} trailingIcon="chevron-down" onPress={openSheet} />}
      />
      {templateFailure && templateFailure.code !== 'accessLost' && (
        <View style={styles.notice}>
          <Banner
            tone="error"
            title={t('review.template.failed')}
            message={describeFailure(t, templateFailure)}
            onPress={openSheet}
          />
        </View>
      )}
      {template?.hasOmittedScripts && (
        <View style={styles.notice}>
          <Banner
            tone="quiet"
            icon="information-circle-outline"
            message={t('review.template.omittedScripts')}
          />
        </View>
      )}
      <Sheet {...visibility} title={t('review.template.title')} hasList>
        <TemplateList
          destination={destination}
          selectedPath={templateFailure ? undefined : (template?.path ?? null)}
          onSelect={(templatePath) => {
            applyEdits({ templatePath });
            visibility.onClose();
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });

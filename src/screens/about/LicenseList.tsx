import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import licenseTexts from './licenseTexts.json';
import { OPEN_SOURCE_COMPONENTS, type OpenSourceComponent } from './openSourceComponents';

export function LicenseList(): ReactNode {
  const { t } = useTranslation();
  const { subject, openSheet, visibility } = useSheet<OpenSourceComponent>();
  return (
    <>
      <ListGroup
        label={t('settings.about.licensesLabel')}
        footnote={Platform.OS === 'android' ? t('settings.about.mlKit') : undefined}
      >
        {OPEN_SOURCE_COMPONENTS.map((component) => (
          <ListRow
            key={component.name}
            title={component.name}
            subtitle={component.copyrightHolder}
            value={component.license}
            onPress={() => openSheet(component)}
          />
        ))}
      </ListGroup>
      {subject && (
        <Sheet {...visibility} title={subject.name} subtitle={subject.license}>
          <AppText variant="secondaryStrong">Copyright © {subject.copyrightHolder}</AppText>
          {licenseTexts[subject.license].map((paragraph) => (
            <AppText key={paragraph} variant="secondary" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}

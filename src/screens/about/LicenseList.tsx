import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import licenseTexts from './licenseTexts.json';
import {
  ANDROID_COMPONENTS,
  OPEN_SOURCE_COMPONENTS,
  type OpenSourceComponent,
} from './openSourceComponents';

export function LicenseList(): ReactNode {
  const { t } = useTranslation();
  const { subject, openSheet, visibility } = useSheet<OpenSourceComponent>();
  const isAndroid = Platform.OS === 'android';
  const components = [...OPEN_SOURCE_COMPONENTS, ...(isAndroid ? ANDROID_COMPONENTS : [])];
  return (
    <>
      <ListGroup
        label={t('settings.about.licensesLabel')}
        footnote={isAndroid ? t('settings.about.mlKit') : undefined}
      >
        {components.map((component) => (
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

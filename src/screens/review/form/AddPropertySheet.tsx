import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { EntrySheet } from '../../../components/sheet/EntrySheet';
import type { SheetVisibility } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';

const COMMON_KEYS = ['tags', 'payee', 'amount', 'due', 'iban'];

interface AddPropertySheetProps extends SheetVisibility {
  existingKeys: string[];
  onAdd(key: string): void;
}

export function AddPropertySheet({
  isVisible,
  onClose,
  existingKeys,
  onAdd,
}: AddPropertySheetProps): ReactNode {
  const { t } = useTranslation();
  const [typedKey, setTypedKey] = useState('');
  const isKeyFree = (key: string): boolean =>
    existingKeys.every((existingKey) => existingKey.toLowerCase() !== key.trim().toLowerCase());
  const [suggestedKeys] = useState(COMMON_KEYS.filter(isKeyFree));

  function finishWithKey(key: string): void {
    if (key.trim() !== '' && isKeyFree(key)) onAdd(key.trim());
    setTypedKey('');
    onClose();
  }

  return (
    <EntrySheet
      isVisible={isVisible}
      title={t('review.addProperty.action')}
      isValid={isKeyFree(typedKey)}
      onFinish={() => finishWithKey(typedKey)}
    >
      <TextField
        label={t('review.addProperty.label')}
        value={typedKey}
        onChangeText={setTypedKey}
        onSubmitEditing={() => finishWithKey(typedKey)}
        errorMessage={isKeyFree(typedKey) ? undefined : t('review.addProperty.exists')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestedKeys.length > 0 && (
        <ListGroup label={t('review.suggestions')}>
          {suggestedKeys.map((key) => (
            <ListRow
              key={key}
              title={key}
              icon="add"
              trailing={null}
              onPress={() => finishWithKey(key)}
            />
          ))}
        </ListGroup>
      )}
    </EntrySheet>
  );
}

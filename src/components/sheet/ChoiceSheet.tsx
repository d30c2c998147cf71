import type { ReactNode } from 'react';
import type { IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, type SheetVisibility } from './Sheet';

interface ChoiceSheetProps<Value extends string> extends SheetVisibility {
  title: string;
  subtitle?: string;
  options: { value: Value; title: string; subtitle?: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={optionValue}
            {...rowProps}
            role="radio"
            isChecked={optionValue === value}
            onPress={() => {
              onChange(optionValue);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

import type { ComponentType } from 'react';
import type { InputFile } from './inputFile';

export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  value: string;
  accessibilityLabel: string;
  accentColor: string;
  isDark: boolean;
  onChange(value: string): void;
}

/** File pickers resolve to the files in the order picked, or to none on cancel. */
export interface Pickers {
  pickPhotos(options: { allowsMultiple: boolean }): Promise<InputFile[]>;
  /** Offers images and PDFs. */
  pickFiles(): Promise<InputFile[]>;
  /** An inline calendar, for use inside a sheet. */
  DatePicker: ComponentType<DatePickerProps>;
}

import { createElement } from 'react';
import type { InputFile } from '../../src/services/inputFile';
import type { DatePickerProps, Pickers } from '../../src/services/pickers';
import type { InMemoryFileStorage } from './InMemoryFileStorage';
import { InputQueue } from './InputQueue';

/** The host component is named by a string, since plain Node cannot import React Native. */
function FakeDatePicker({ value, accessibilityLabel, onChange }: DatePickerProps) {
  const inputProps = { testID: 'date-picker', value, accessibilityLabel, onChangeText: onChange };
  return createElement('TextInput', inputProps);
}

export class FakePickers implements Pickers {
  readonly photos: InputQueue;
  readonly files: InputQueue;
  readonly DatePicker = FakeDatePicker;

  constructor(fileStorage: InMemoryFileStorage) {
    this.photos = new InputQueue(fileStorage);
    this.files = new InputQueue(fileStorage);
  }

  pickPhotos(): Promise<InputFile[]> {
    return this.photos.dequeue();
  }

  pickFiles(): Promise<InputFile[]> {
    return this.files.dequeue();
  }
}

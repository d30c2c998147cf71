import type { Pickers } from '../../src/services/pickers';
import { SAMPLE_IDS, SAMPLE_PDF_NAME } from '../samples/sampleCatalog';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  chooseInputFiles,
  createComputerChoice,
  createSampleChoice,
  fetchSampleFile,
  type InputChoice,
} from './inputChoices';

const imageChoices = SAMPLE_IDS.map(createSampleChoice);
const pdfChoice: InputChoice = {
  ...createSampleChoice('bill'),
  title: SAMPLE_PDF_NAME,
  description: 'The electricity bill as a PDF',
  loadFiles: async () => [await fetchSampleFile(SAMPLE_PDF_NAME)],
};

export const browserPickers: Pickers = {
  pickPhotos: ({ allowsMultiple }) =>
    chooseInputFiles(
      'Choose a photo',
      [...imageChoices, createComputerChoice('image/*', allowsMultiple)],
      allowsMultiple ? Infinity : 1,
    ),
  pickFiles: () =>
    chooseInputFiles('Choose a file', [
      pdfChoice,
      ...imageChoices,
      createComputerChoice('image/*,application/pdf', true),
    ]),
  DatePicker: BrowserDatePicker,
};

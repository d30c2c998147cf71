import type { InputFile } from '../../src/services/inputFile';
import { listSampleFileNames, type SampleId, SAMPLES } from '../samples/sampleCatalog';
import { storeInputFile } from './browserFileStorage';
import { getSampleUrl } from './serverClient';
import { type Choice, showChooser } from './showChooser';

export interface InputChoice extends Choice {
  loadFiles(): Promise<File[]>;
}

export async function fetchSampleFile(fileName: string): Promise<File> {
  const blob = await (await fetch(getSampleUrl(fileName))).blob();
  return new File([blob], fileName, { type: blob.type });
}

export function createSampleChoice(sampleId: SampleId): InputChoice & { sampleId: SampleId } {
  const { title, description } = SAMPLES[sampleId];
  const fileNames = listSampleFileNames(sampleId);
  return {
    sampleId,
    title,
    description,
    imageUrl: getSampleUrl(fileNames[0]),
    loadFiles: () => Promise.all(fileNames.map(fetchSampleFile)),
  };
}

export function createComputerChoice(accept: string, multiple: boolean): InputChoice {
  return {
    title: 'From this computer',
    description: 'Your own files',
    loadFiles: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        Object.assign(input, { type: 'file', accept, multiple });
        input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
      }),
  };
}

export async function chooseInputFiles(
  heading: string,
  choices: InputChoice[],
  maxFileCount = Infinity,
): Promise<InputFile[]> {
  const choice = await showChooser(heading, choices);
  const files = choice ? await choice.loadFiles() : [];
  return Promise.all(files.slice(0, maxFileCount).map((file) => storeInputFile(file)));
}

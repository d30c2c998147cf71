import { parse } from 'yaml';
import { SAMPLE_DIRECTORIES } from '../../dev/samples/sampleDirectories';
import type { FakeServices } from '../fakes/createFakeServices';

/** The sorted paths of the files that the sample vault did not have at the start. */
export function listSavedPaths({ vaultStore }: FakeServices) {
  return vaultStore
    .listFilePaths()
    .filter((path) => !(path in SAMPLE_DIRECTORIES['Personal vault']));
}

function findSavedPath(services: FakeServices, extension: string) {
  const paths = listSavedPaths(services).filter((path) => path.endsWith(extension));
  expect(paths).toHaveLength(1);
  return paths[0];
}

export function readSavedPdfBytes(services: FakeServices) {
  return services.vaultStore.readBytes(findSavedPath(services, '.pdf'));
}

export function readSavedNote(services: FakeServices) {
  return services.vaultStore.readText(findSavedPath(services, '.md'));
}

export function readSavedFrontMatter(services: FakeServices) {
  return parse(readSavedNote(services).split(/^---$/m)[1]);
}

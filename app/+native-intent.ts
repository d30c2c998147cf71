import { resolveSystemLink } from '../src/navigation/systemLinks';

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveSystemLink(path);
}

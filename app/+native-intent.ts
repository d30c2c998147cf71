import { Linking, Platform } from 'react-native';
import { resolveSystemLink } from '../src/navigation/systemLinks';

interface SystemLink {
  path: string;
  initial: boolean;
}

export function redirectSystemPath({ path, initial }: SystemLink): string | Promise<string> {
  // On Android, expo-router passes the root path when reading the launch link takes over 150 ms.
  if (initial && Platform.OS === 'android') {
    return Linking.getInitialURL().then((link) => resolveSystemLink(link ?? path));
  }
  return resolveSystemLink(path);
}

import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { InputFile } from '../inputFile';

const IOS_DISMISSAL_DURATION_MS = 500;

/** A picker can resolve during its dismissal, and until that ends iOS refuses to present a modal. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/** The system's photo picker runs outside the app, and needs no access to the library. */
export async function pickPhotos(options: { allowsMultiple: boolean }): Promise<InputFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: options.allowsMultiple,
    orderedSelection: true,
    // With these two values the picker copies each file, and does not decode it at full size.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  await waitForDismissal();
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mimeType: mimeType ?? null,
    byteCount: fileSize ?? null,
  }));
}

export async function pickFiles(): Promise<InputFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['image/*', 'application/pdf'],
    multiple: true,
    // iOS can purge its temporary copies during a long import. Android would copy on the main
    // thread, so its content URIs are read in place.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  await waitForDismissal();
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType ?? null,
    byteCount: size ?? null,
  }));
}

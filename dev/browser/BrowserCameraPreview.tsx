import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
} from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import type { CameraPreviewProps } from '../../src/services/camera';
import { listSampleFileNames, SAMPLE_IDS } from '../samples/sampleCatalog';
import { storeInputFile } from './browserFileStorage';
import { createSampleChoice, fetchSampleFile } from './inputChoices';
import { getSampleUrl } from './serverClient';
import { showChooser } from './showChooser';
import { readSwitch, subscribeToSwitches, writeSwitch } from './switches';

async function changeSample(): Promise<void> {
  const choice = await showChooser('Point the camera at', SAMPLE_IDS.map(createSampleChoice));
  if (choice) writeSwitch('preview', choice.sampleId);
}

/** Shows the first page of a sample in place of the live view. */
export function BrowserCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const sampleId = useSyncExternalStore(subscribeToSwitches, () => readSwitch('preview'));
  const [fileName] = listSampleFileNames(sampleId);

  const reportStart = useEffectEvent(() =>
    readSwitch('camera') === 'failing' ? onError() : onReady(),
  );
  useEffect(() => void reportStart(), []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => storeInputFile(await fetchSampleFile(fileName)),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.scene]}>
      <Image
        source={{ uri: getSampleUrl(fileName) }}
        resizeMode="contain"
        style={[styles.page, !isTorchOn && styles.unlitPage]}
      />
      <Pressable role="button" onPress={changeSample} style={styles.button}>
        <Text style={styles.label}>Change sample</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#3A2E25' },
  page: { width: '84%', height: '84%' },
  unlitPage: { opacity: 0.86 },
  button: {
    position: 'absolute',
    bottom: '20%',
    height: 44,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: 22,
    backgroundColor: 'rgba(15, 23, 42, 0.8)',
  },
  label: { color: 'white', fontFamily: 'Inter_600SemiBold', fontSize: 13 },
});

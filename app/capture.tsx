export { CaptureScreen as default } from '../src/screens/capture/CaptureScreen';

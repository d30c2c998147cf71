export { PageViewerScreen as default } from '../../../src/screens/pageViewer/PageViewerScreen';

export { PageEditorScreen as default } from '../../../src/screens/pageEditor/PageEditorScreen';

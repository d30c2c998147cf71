export { MarkupScreen as default } from '../src/screens/markup/MarkupScreen';

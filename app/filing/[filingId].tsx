export { FilingScreen as default } from '../../src/screens/filing/FilingScreen';

export { RedactScreen as default } from '../../../src/screens/redact/RedactScreen';

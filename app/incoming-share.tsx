export { IncomingShareScreen as default } from '../src/screens/incomingShare/IncomingShareScreen';

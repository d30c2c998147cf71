export { DestinationScreen as default } from '../../src/screens/destinations/DestinationScreen';

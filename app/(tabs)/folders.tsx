export { DestinationListScreen as default } from '../../src/screens/destinations/DestinationListScreen';

export { CropScreen as default } from '../../../src/screens/crop/CropScreen';

export { DiagramScreen as default } from '../src/screens/diagram/DiagramScreen';

import { screen } from '@testing-library/react-native';

export function findPageEditor() {
  return screen.findByRole('heading', { name: 'Pages' });
}

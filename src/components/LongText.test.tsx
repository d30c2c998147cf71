import { render, screen } from '@testing-library/react-native';
import { LongText } from './LongText';

test('splits 120 lines into three Text elements without losing a line', async () => {
  const lines = Array.from({ length: 120 }, (_, lineIndex) => `Line ${lineIndex}`);

  await render(<LongText lines={lines} variant="body" />);

  const chunks = screen.getAllByText(/Line/).map(({ props }) => props.children);
  expect(chunks).toHaveLength(3);
  expect(chunks.join('\n')).toBe(lines.join('\n'));
});

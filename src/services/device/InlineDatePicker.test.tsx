import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlineDatePicker } from './InlineDatePicker';

async function selectDate(date: Date) {
  const onChange = jest.fn();
  await render(
    <InlineDatePicker
      value="2025-03-04"
      accessibilityLabel="Date"
      accentColor="#2563EB"
      isDark={false}
      onChange={onChange}
    />,
  );
  const [nativePicker] = screen.container.queryAll((element) => 'selection' in element.props);
  await fireEvent(nativePicker, 'dateChange', { nativeEvent: { date: date.getTime() } });
  return onChange;
}

test.each([0, 23])('reports the local calendar day of a date at hour %d', async (hour) => {
  expect(await selectDate(new Date(2025, 2, 5, hour))).toHaveBeenCalledWith('2025-03-05');
});

test('does not report the date that equals value', async () => {
  expect(await selectDate(new Date(2025, 2, 4))).not.toHaveBeenCalled();
});

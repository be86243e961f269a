import { fireEvent, render, screen } from '@testing-library/react-native';

import { datePicker as iosDatePicker } from '@/platform/datePicker';

import { loadAdapter } from './support/loadAdapter';

const LIBRARY_SOURCE = '@react-native-community/datetimepicker/src';
const INITIAL_TIME_MS = new Date(2027, 0, 7).getTime();
const PICKED_TIME_MS = new Date(2027, 0, 9).getTime();

test('the iOS calendar shows and reports local days', () => {
  const handleChange = jest.fn();
  render(<iosDatePicker.Calendar value="2027-01-07" onChange={handleChange} />);

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_TIME_MS, utcOffset: 0 } });

  expect(screen.root.props).toMatchObject({ date: INITIAL_TIME_MS, mode: 'date' });
  expect(handleChange).toHaveBeenCalledWith('2027-01-09');
});

describe('the Android dialog', () => {
  const openDialog = jest.fn();
  let datePicker;

  beforeEach(() => {
    // Jest resolves the iOS variant of each file.
    jest.doMock(`${LIBRARY_SOURCE}/DateTimePickerAndroid`, () =>
      require(`${LIBRARY_SOURCE}/DateTimePickerAndroid.android`),
    );
    jest.doMock(`${LIBRARY_SOURCE}/picker`, () => ({
      date: require(`${LIBRARY_SOURCE}/datepicker.android`).default,
    }));
    datePicker = loadAdapter('datePicker', 'android', { RNCDatePicker: { open: openDialog } });
  });

  test('opens on the initial day and resolves to the picked one', async () => {
    openDialog.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: PICKED_TIME_MS,
      utcOffset: 0,
    });

    expect(await datePicker.pickDay('2027-01-07')).toBe('2027-01-09');
    expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({ value: INITIAL_TIME_MS }));
  });

  test('resolves to null when dismissed', async () => {
    openDialog.mockResolvedValue({ action: 'dismissedAction' });

    expect(await datePicker.pickDay('2027-01-07')).toBeNull();
  });

  test('rejects when it cannot open', async () => {
    openDialog.mockRejectedValue(new Error('not attached to an Activity'));

    await expect(datePicker.pickDay('2027-01-07')).rejects.toThrow('not attached');
  });
});

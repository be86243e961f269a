/** A date dialog that is canceled, unless the test calls `pickDay.mockResolvedValueOnce(day)`. */
export function createFakeDatePicker() {
  return { type: 'dialog', pickDay: jest.fn(async () => null) };
}

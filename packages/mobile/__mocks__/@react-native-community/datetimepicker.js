// iOS draws the picker in place, and Android opens a dialog.
module.exports = { __esModule: true, default: 'DateTimePicker', DateTimePickerAndroid: { open: jest.fn() } };

import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDevice } from '../../../src/services/native/nativeDevice';

// expo-file-system runs against the in-memory native module that it ships for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf-light', () => ({}));

const device = createDevice();
const BYTES = new Uint8Array([1, 2, 3, 4]);

async function shareExport(fileName = 'Manifest.csv') {
  const exportFile = await device.createExportFile(fileName, 'text/csv');
  await exportFile.writeChunk(BYTES.slice(0, 2));
  await exportFile.writeChunk(BYTES.slice(2));
  await exportFile.share();
  return new File(shareAsync.mock.lastCall[0]);
}

test('records go to AsyncStorage', async () => {
  await device.storage.setItem('key', 'value');
  expect(await AsyncStorage.getItem('key')).toBe('value');
});

test('files go to the case directory under the document directory', async () => {
  await device.files.writeFile('first', 'a.pdf', BYTES);
  expect(await new File(Paths.document, 'cases/first/a.pdf').bytes()).toEqual(BYTES);
});

test('a missing file has no URI', async () => {
  expect(await device.files.openFileUri('first', 'missing.jpg')).toBeNull();
});

test('deleting a case directory leaves other cases alone', async () => {
  await device.files.writeFile('deleted', 'a.pdf', BYTES);
  await device.files.writeFile('kept', 'b.pdf', BYTES);
  await device.files.deleteCaseDirectory('deleted');
  expect(await Promise.all(['deleted', 'kept'].map(device.files.listFileNames))).toEqual([[], ['b.pdf']]);
});

test('an export is written to the cache in chunks and shared', async () => {
  const sharedFile = await shareExport();
  expect(sharedFile.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(await sharedFile.bytes()).toEqual(BYTES);
});

test('an export’s URI escapes brackets and accents', async () => {
  const sharedFile = await shareExport('Peña [2027]^.csv');
  expect(sharedFile.uri).toMatch(/\/Pe%C3%B1a%20%5B2027%5D%5E\.csv$/);
});

test('clearing the cache removes the copies made by the iOS document picker', async () => {
  const inboxFile = new File(Paths.document.parentDirectory, 'tmp/app.casebound-Inbox/Sealed.pdf');
  inboxFile.create({ intermediates: true });
  await device.clearCache();
  expect(inboxFile.exists).toBe(false);
});

test('clearing the cache removes exports', async () => {
  const sharedFile = await shareExport();
  await device.clearCache();
  expect(sharedFile.exists).toBe(false);
});

test('a picked file is read by byte range', async () => {
  const file = new File(Paths.cache, 'backup.zip');
  file.write(BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'backup.zip' }] });
  const [pickedFile] = await device.pickFiles({ multiple: false });
  expect(await pickedFile.readBytes(1, 3)).toEqual(BYTES.slice(1, 3));
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await device.pickFiles({ multiple: true })).toEqual([]);
});

test('the date picker gives the local calendar date', async () => {
  // Otherwise the sheet's animation and the icon's font update state after the test has ended.
  await Ionicons.loadFont();
  jest.useFakeTimers();
  const onChange = jest.fn();
  const lateEvening = new Date(2027, 2, 4, 23, 30);
  render(<device.DateInput label="Trial date" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Trial date' }));
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEvening);
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, lateEvening);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(onChange).toHaveBeenCalledWith('2027-03-04');
  jest.useRealTimers();
});

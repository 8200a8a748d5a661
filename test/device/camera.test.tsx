import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneCamera } from '../../src/ui/views/PhoneCamera';

let mockStatus: string;
const mockUsePermission = jest.fn<object[], [object]>(() => [{ status: mockStatus }]);

jest.mock('expo-camera', () => ({
  ...jest.requireActual<object>('expo-camera'),
  CameraView: 'CameraView',
  useCameraPermissions: (options: object) => mockUsePermission(options),
}));

function showCamera(status: string) {
  mockStatus = status;
  const handlers = { onCode: jest.fn(), onTrouble: jest.fn() };
  render(<PhoneCamera torch={false} {...handlers} />);
  return handlers;
}

test('the first use asks for permission', () => {
  showCamera('undetermined');
  expect(mockUsePermission).toHaveBeenCalledWith({ request: true });
});

test('a denial is handed to the screen', () => {
  expect(showCamera('denied').onTrouble).toHaveBeenCalledWith('denied');
});

test("Android's raw text is used, as it keeps the separator", () => {
  const { onCode } = showCamera('granted');
  fireEvent(screen.root, 'barcodeScanned', { data: '10AB21X', raw: '10AB\x1d21X' });
  expect(onCode).toHaveBeenCalledWith('10AB\x1d21X');
});

test("iOS's data is used, as it has no raw text", () => {
  const { onCode } = showCamera('granted');
  fireEvent(screen.root, 'barcodeScanned', { data: '10AB' });
  expect(onCode).toHaveBeenCalledWith('10AB');
});

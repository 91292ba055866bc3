import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync, PermissionStatus } from 'expo-location';
import { currentPosition, useLocationPermission } from '@/hooks/device/position';
import { HOME } from '../support/chicago';
import { setLocationPermission } from './support/native-modules';
import { pass, setAppState } from './support/phone';

test('with permission, the position is where the phone is', async () => {
  expect(await currentPosition(5000)).toEqual(HOME);
});

test('with permission denied, there is no position and none is looked for', async () => {
  setLocationPermission(PermissionStatus.DENIED);
  expect(await currentPosition(5000)).toBeNull();
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('with location switched off, there is no position', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is unavailable'));
  expect(await currentPosition(5000)).toBeNull();
});

test('a position that never comes is given up on', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
  const position = currentPosition(5000);
  await pass(5000);
  expect(await position).toBeNull();
});

test('a permission refused in the app and then given in the system’s settings shows on return', async () => {
  setLocationPermission(PermissionStatus.UNDETERMINED);
  const { result } = renderHook(useLocationPermission);
  await waitFor(() => expect(result.current.state).toBe('undetermined'));

  setLocationPermission(PermissionStatus.DENIED);
  await act(() => result.current.ask());
  expect(result.current.state).toBe('denied');

  await setAppState('background');
  setLocationPermission(PermissionStatus.GRANTED);
  await setAppState('active');
  expect(result.current.state).toBe('granted');
});

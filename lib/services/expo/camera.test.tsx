import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { StorageFullError } from '@/lib/services/storage-full-error';
import { Paths, resetFileSystem } from '@/test/fakes/expo-file-system';

import { expoCameraService } from './camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expo-file-system'));

function renderPreview(takePictureAsync, previewProps = {}) {
  const ref = createRef();
  render(<expoCameraService.Preview ref={ref} {...previewProps} />);
  const [nativeProps] = CameraView.mock.lastCall;
  nativeProps.ref.current = { takePictureAsync };
  return { camera: ref.current, nativeProps };
}

beforeEach(resetFileSystem);

test('resolves with the URI of the picture', async () => {
  const { camera } = renderPreview(async () => ({ uri: 'file:///cache/a.jpg' }));
  expect(await camera.takePicture()).toBe('file:///cache/a.jpg');
});

test('reports a picture without a uri on a full disk as StorageFullError', async () => {
  const { camera } = renderPreview(async () => {
    Paths.availableDiskSpace = 0;
    return { width: 3000, height: 4000 };
  });
  await expect(camera.takePicture()).rejects.toThrow(StorageFullError);
});

test('configures CameraView from its props', () => {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  expect(renderPreview(jest.fn(), { isFlashOn: true, ...handlers }).nativeProps).toMatchObject({
    flash: 'on',
    responsiveOrientationWhenOrientationLocked: true,
    onCameraReady: handlers.onReady,
    onMountError: handlers.onError,
  });
});

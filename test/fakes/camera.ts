import { useEffect, useImperativeHandle } from 'react';

export function createFakeCamera() {
  const takePicture = jest.fn(async () => 'file:///cache/picture.jpg');

  function Preview({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return { takePicture, Preview, requestPermission: jest.fn(async () => true) };
}

export class StorageFullError extends Error {
  constructor(availableBytes: number) {
    super(`Cannot write a file with ${availableBytes} bytes of disk space available`);
  }
}

export function createFakePhotoStorage() {
  const paths = new Set();
  return {
    savePhoto: jest.fn(async (_sourceUri, { filePath, thumbnailPath }) => {
      paths.add(filePath).add(thumbnailPath);
      return { width: 1500, height: 2000 };
    }),
    getUri: (path) => `file:///documents/${path}`,
    readPrintCopy: jest.fn(async (path) => (paths.has(path) ? `data:image/jpeg,${path}` : null)),
    listPaths: () => [...paths],
    deleteFile: jest.fn((path) => void paths.delete(path)),
  };
}

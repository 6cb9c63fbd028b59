/** A mock of expo-file-system. As on a phone, `delete` throws on a missing entry and `move` changes `uri`. */
export const contentsByUri = new Map();
export const Paths = {
  document: 'file:///documents',
  cache: 'file:///cache',
  availableDiskSpace: 0,
};

export function resetFileSystem() {
  contentsByUri.clear();
  Paths.availableDiskSpace = 1e9;
}

export function listFileUris() {
  return [...contentsByUri.keys()];
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  listUris() {
    return listFileUris().filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listUris().forEach((uri) => contentsByUri.delete(uri));
  }
}

export class Directory extends Entry {
  create() {}

  info() {
    return { files: this.listUris().map((uri) => uri.split('/').at(-1)) };
  }
}

export class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri).length;
  }

  write(content) {
    contentsByUri.set(this.uri, content);
  }

  async bytes() {
    return contentsByUri.get(this.uri);
  }

  async move(destination) {
    destination.write(await this.bytes());
    this.delete();
    this.uri = destination.uri;
  }
}

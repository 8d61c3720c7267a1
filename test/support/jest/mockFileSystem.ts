// Replaces expo-file-system in a test file. As on a phone, deleting an entry that does not exist throws.
export const filesByUri = new Map();

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  delete() {
    const uris = [...filesByUri.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    if (uris.length === 0) throw new Error(`uri '${this.uri}' does not exist`);
    uris.forEach((uri) => filesByUri.delete(uri));
  }
}

export class File extends Directory {
  get size() {
    return filesByUri.get(this.uri).length;
  }

  create() {
    filesByUri.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    filesByUri.set(this.uri, bytes);
  }

  async bytes() {
    return filesByUri.get(this.uri);
  }
}

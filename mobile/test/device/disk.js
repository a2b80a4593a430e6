// The native half of expo-file-system, over a real temporary folder. Its JavaScript runs unchanged.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { request } from './http';

const root = fs.mkdtempSync(join(tmpdir(), 'rental-checklist-device-'));

export const disk = {
  documents: join(root, 'documents'),
  cache: join(root, 'cache'),
  freeBytes: 8 * 2 ** 30,
  pathOf: (uri) => decodeURIComponent(uri.replace(/^file:\/\//, '')),
  uriOf: (path) => pathToFileURL(path).href,
  erase: () => fs.rmSync(root, { recursive: true, force: true }),
};
fs.mkdirSync(disk.documents);
fs.mkdirSync(disk.cache);

const statOf = (entry) => fs.statSync(disk.pathOf(entry.uri), { throwIfNoEntry: false });

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  get path() {
    return disk.pathOf(this.uri);
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  destinationOf(target, { overwrite } = {}) {
    const intoFolder = target instanceof FileSystemDirectory && target.exists;
    const path = intoFolder ? join(target.path, basename(this.path)) : target.path;
    if (fs.existsSync(path) && !overwrite) throw new Error('Destination already exists');
    return path;
  }
  async move(target, options) {
    const path = this.destinationOf(target, options);
    fs.renameSync(this.path, path);
    this.uri = disk.uriOf(path);
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return Boolean(statOf(this)?.isDirectory());
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.mkdirSync(this.path);
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: disk.uriOf(join(this.path, entry.name)),
    }));
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return Boolean(statOf(this)?.isFile());
  }
  get size() {
    return statOf(this)?.size ?? 0;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  // As on iOS, the file has to exist.
  open() {
    let file = fs.openSync(this.path, 'r+');
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(file, bytes));
      },
      writeBytes(bytes) {
        if (bytes.length > disk.freeBytes) throw new Error('No space left on device');
        fs.writeSync(file, bytes);
      },
      close() {
        if (file) fs.closeSync(file);
        file = null;
      },
    };
  }
}

export const nativeFileSystem = {
  FileSystemDirectory,
  FileSystemFile,
  documentDirectory: disk.uriOf(disk.documents),
  cacheDirectory: disk.uriOf(disk.cache),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  async downloadFileAsync(url, file, { headers } = {}) {
    const silence = new AbortController();
    const timer = setTimeout(() => silence.abort(), Platform.OS === 'android' ? 10_000 : 60_000);
    const { status, body } = await request({ url, headers, signal: silence.signal });
    clearTimeout(timer);
    if (status >= 300) throw new Error(`Unable to download a file: response has status ${status}`);
    file.write(body);
    return file.uri;
  },
};

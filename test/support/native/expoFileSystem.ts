import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system's classes extend native ones, so this replaces the package with a temporary directory.

class Entry {
  constructor(parent, name = '') {
    this.path = path.join(parent.path ?? fileURLToPath(parent), name);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

class Directory extends Entry {
  create({ idempotent }) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
}

class File extends Entry {
  static downloadFileAsync = jest.fn();

  get name() {
    return path.basename(this.path);
  }

  get extension() {
    return path.extname(this.path);
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  move(destination) {
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }

  delete() {
    fs.unlinkSync(this.path);
  }
}

const Paths = {};
let container;

function setContainer(containerPath) {
  container = containerPath;
  Paths.cache = new Directory({ path: container }, 'Caches');
  Paths.document = new Directory({ path: container }, 'Documents');
}

beforeEach(() => {
  setContainer(fs.mkdtempSync(path.join(tmpdir(), 'sikka-container-')));
  Object.values(Paths).forEach(directory => directory.create({}));
  File.downloadFileAsync.mockReset();
});

afterEach(() => fs.rmSync(container, { recursive: true }));

export const expoFileSystem = { Directory, File, Paths };

/** iOS gives the app's container a new path at each update. */
export function moveContainer() {
  fs.renameSync(container, `${container}-updated`);
  setContainer(`${container}-updated`);
}

/** Returns the URI of a new file in the cache directory, where pickers and encoders write. */
export function writeCacheFile(name, contents) {
  const file = new File(Paths.cache, name);
  fs.writeFileSync(file.path, contents);
  return file.uri;
}

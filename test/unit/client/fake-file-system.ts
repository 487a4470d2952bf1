import fs from 'node:fs';
import path from 'node:path';

/** expo-file-system's documented behaviour, on a real folder. */
export const Paths = { document: '', cache: '' };
export const disk = { isFull: false };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri);
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.uri, disk.isFull ? content.slice(0, content.length / 2) : content);
    if (disk.isFull) throw new Error('No space left on device');
  }
  async copy(destination) {
    fs.copyFileSync(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
  }
  moveSync(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

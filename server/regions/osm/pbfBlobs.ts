import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';

// The format's own limits: https://wiki.openstreetmap.org/wiki/PBF_Format
const HEADER_MAX_BYTES = 64 * 1024;
const BLOB_MAX_BYTES = 32 * 1024 * 1024;
const NOT_PBF = 'The file is not an OpenStreetMap .osm.pbf extract.';

export interface PbfBlob {
  type: string;
  content: Uint8Array;
  fractionRead: number;
}

async function readExactly(file: FileHandle, length: number): Promise<Buffer> {
  const { bytesRead, buffer } = await file.read(Buffer.allocUnsafe(length));
  if (bytesRead < length) throw new Error('The extract is cut short. Download it again.');
  return buffer;
}

async function unpack(blob: Uint8Array): Promise<Uint8Array> {
  const pbf = new PbfReader(blob);
  for (let field; (field = pbf.nextField());) {
    if (field === 1) return pbf.readBytes();
    if (field === 3) {
      return promisify(inflate)(pbf.readBytes(), { maxOutputLength: BLOB_MAX_BYTES }).catch(
        (cause: unknown) => {
          throw new Error('The extract is damaged. Download it again.', { cause });
        },
      );
    }
  }
  throw new Error('The extract is not compressed with zlib. Rewrite it with `osmium cat`.');
}

/** The file's blocks, unpacked one at a time. */
export async function* readBlobs(path: string): AsyncGenerator<PbfBlob> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    if (size === 0) throw new Error(NOT_PBF);
    for (let offset = 0; offset < size;) {
      const headerBytes = (await readExactly(file, 4)).readUInt32BE();
      if (headerBytes > HEADER_MAX_BYTES) throw new Error(NOT_PBF);
      const header = new PbfReader(await readExactly(file, headerBytes));
      let type = '';
      let blobBytes = 0;
      for (let field; (field = header.nextField());) {
        if (field === 1) type = header.readString();
        else if (field === 3) blobBytes = header.readVarint();
      }
      if (blobBytes > BLOB_MAX_BYTES || (offset === 0 && type !== 'OSMHeader')) {
        throw new Error(NOT_PBF);
      }
      const content = await unpack(await readExactly(file, blobBytes));
      offset += 4 + headerBytes + blobBytes;
      yield { type, content, fractionRead: offset / size };
    }
  } finally {
    await file.close();
  }
}

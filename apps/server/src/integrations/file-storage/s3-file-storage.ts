import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { assertValidStoragePath, FileNotFoundError, type FileStorage } from './file-storage.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

export interface S3Settings {
  /** For example https://s3.eu-central-1.amazonaws.com */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Puts the bucket in the URL path, as most self-hosted servers require. */
  forcePathStyle: boolean;
}

/** Every setting is explicit, so the SDK discovers nothing from profiles or instance metadata. */
export function createS3Client(settings: S3Settings): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey, forcePathStyle } = settings;
  return new S3Client({
    endpoint,
    region,
    forcePathStyle,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3FileStorage(settings: S3Settings): FileStorage {
  const client = createS3Client(settings);

  function getObjectLocation(path: string) {
    assertValidStoragePath(path);
    return { Bucket: settings.bucket, Key: path };
  }

  async function openReadStream(path: string): Promise<Readable> {
    try {
      const response = await client.send(new GetObjectCommand(getObjectLocation(path)));
      return response.Body as Readable;
    } catch (cause) {
      if (cause instanceof NoSuchKey) throw new FileNotFoundError(path, { cause });
      throw cause;
    }
  }

  return {
    openReadStream,

    async readFile(path) {
      return buffer(await openReadStream(path));
    },

    async writeFile(path, content) {
      const body = content instanceof Uint8Array ? content : Readable.from(content);
      await new Upload({ client, params: { ...getObjectLocation(path), Body: body } }).done();
    },

    async deleteFile(path) {
      await client.send(new DeleteObjectCommand(getObjectLocation(path)));
    },
  };
}

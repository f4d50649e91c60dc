import type { FileDirectory, FileService } from '@corporate-card/mobile/src/services/files';
import type { ImageCompressorService } from '@corporate-card/mobile/src/services/image-compressor';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps the files in the browser's Cache Storage, so that they survive a reload. */
function createFileDirectory(name: string): FileDirectory {
  const openCache = () => caches.open(name);
  return {
    async findUri(path) {
      const response = await (await openCache()).match(`/${path}`);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async moveFileIn(sourceUri, path) {
      await (await openCache()).put(`/${path}`, new Response(await readBlob(sourceUri)));
      URL.revokeObjectURL(sourceUri);
    },
    async writeFile(path, content) {
      await (await openCache()).put(`/${path}`, new Response(content));
    },
    async deleteFile(path) {
      await (await openCache()).delete(`/${path}`);
    },
    async deleteDirectory(path) {
      const cache = await openCache();
      for (const request of await cache.keys()) {
        if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
      }
    },
  };
}

export const files: FileService = {
  documents: createFileDirectory('documents'),
  cache: createFileDirectory('cache'),
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  createUploadFile: readBlob,
};

export const imageCompressor: ImageCompressorService = {
  async compressImage(uri, { maxWidth, maxHeight, quality }) {
    const image = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
    const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
};

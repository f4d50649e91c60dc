import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePorts } from '../support/free-port.ts';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);

/** Starts SeaweedFS on loopback, from SEAWEEDFS_PATH or as `weed` on PATH. It needs some seconds to be ready. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'seaweedfs-'));
  const configurationPath = path.join(directory, 's3.json');
  const credentials = { accessKey: randomUUID(), secretKey: randomUUID() };
  const identity = { name: 'test', credentials: [credentials], actions: ['Admin', 'Read', 'Write'] };
  await writeFile(configurationPath, JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=20',
    `-filer.localSocket=${directory}/filer.sock`,
    '-s3',
    `-s3.config=${configurationPath}`,
    `-s3.localSocket=${directory}/s3.sock`,
    '-s3.port.iceberg=0',
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const child = spawn(process.env.SEAWEEDFS_PATH ?? 'weed', ['server', ...flags], {
    cwd: directory,
    stdio: 'ignore',
  });
  await once(child, 'spawn').catch((cause) => {
    throw new Error('Cannot start SeaweedFS: put weed on PATH or set SEAWEEDFS_PATH', { cause });
  });
  const exit = once(child, 'exit');

  return {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    accessKeyId: credentials.accessKey,
    secretAccessKey: credentials.secretKey,
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}

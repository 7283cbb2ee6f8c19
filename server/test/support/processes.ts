import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { TestBackend } from './testBackend';

export const SERVER_SCRIPT = resolve(__dirname, '../../src/main.ts');
const ADMIN_SCRIPT = resolve(__dirname, '../../src/admin/main.ts');

type Environment = Record<string, string>;

interface ProcessResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the shipped entry points as child processes on a backend's database. */
export class ProcessRunner {
  private readonly directory = mkdtempSync(join(tmpdir(), 'siegelpost-'));
  private readonly servers: ServerProcess[] = [];
  private readonly environment: Environment;

  constructor({ databaseUrl, dataKey, authority }: TestBackend) {
    this.environment = {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      DATA_KEY: dataKey.toString('base64'),
      TRUSTED_CA_FILE: this.writeFile('ca.pem', authority.certificatePem),
      HOST: '127.0.0.1',
      PORT: '0',
    };
  }

  /** Writes a temporary file and returns its path. */
  writeFile(name: string, content: string | Buffer): string {
    const path = join(this.directory, name);
    writeFileSync(path, content);
    return path;
  }

  async runScript(
    args: string[],
    environment?: Environment,
  ): Promise<ProcessResult> {
    const child = this.spawnScript(args, environment);
    const [stdout, stderr] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'exit'),
    ]);
    return { exitCode: child.exitCode, stdout, stderr };
  }

  runAdmin(...args: string[]): Promise<ProcessResult> {
    return this.runScript([ADMIN_SCRIPT, ...args]);
  }

  async startServer(
    environment?: Environment,
    script: string = SERVER_SCRIPT,
  ): Promise<ServerProcess> {
    const child = this.spawnScript([script], environment);
    const exit = once(child, 'exit');
    const stderr = text(child.stderr);
    let url: string | undefined;
    const lines = createInterface(child.stdout);
    for await (const line of lines) {
      url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) {
        break;
      }
    }
    lines.close();
    if (!url) {
      throw new Error(`The server did not start: ${await stderr}`);
    }
    // Discards the log, so that a full pipe cannot block the server.
    child.stdout.resume();
    const server: ServerProcess = {
      url,
      child,
      stop: async signal => {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
    this.servers.push(server);
    return server;
  }

  /** Kills the servers that still run, and deletes the temporary files. */
  async dispose(): Promise<void> {
    await Promise.all(this.servers.map(server => server.stop('SIGKILL')));
    rmSync(this.directory, { recursive: true });
  }

  private spawnScript(args: string[], environment?: Environment) {
    return spawn(process.execPath, ['--require', 'tsx/cjs', ...args], {
      env: { ...process.env, ...this.environment, ...environment },
    });
  }
}

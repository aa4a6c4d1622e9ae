import { fork, type ChildProcess } from 'node:child_process';
import type { TaskRequest, TaskResponse } from './messages';

const STARTUP_TIMEOUT_MS = 60_000;

/**
 * One child process that runs one task at a time. Native code blocks its thread, and terminating a
 * worker thread during it aborts the whole process, so only a process can be stopped when it hangs.
 */
export class WorkerProcess {
  readonly ready: Promise<unknown>;
  readonly exited: Promise<void>;
  private readonly child: ChildProcess;
  private onResponse?: (response: TaskResponse) => void;

  constructor(entryUrl: URL, args: string[] = []) {
    this.child = fork(entryUrl, args, {
      execArgv: ['--import', import.meta.resolve('tsx')],
      serialization: 'advanced',
      // glibc's default of one heap per thread retains the memory that the image decoders free.
      env: { ...process.env, MALLOC_ARENA_MAX: '2' },
    });
    this.child.on('message', (response: TaskResponse) => this.onResponse?.(response));
    this.child.on('error', () => this.kill());
    this.exited = new Promise((resolve) => {
      this.child.once('close', (exitCode, signal) => {
        this.onResponse?.({ error: new Error(`The worker process exited with ${signal ?? exitCode}`) });
        resolve();
      });
    });
    this.ready = this.waitForResponse(STARTUP_TIMEOUT_MS);
  }

  get isIdle(): boolean {
    return !this.onResponse && this.child.connected && !this.child.killed;
  }

  /** Kills the process, and rejects, if the task takes longer than `timeoutMs`. */
  async run(request: TaskRequest, timeoutMs: number): Promise<unknown> {
    if (!this.isIdle)
      throw new Error(`The worker process is busy or has exited, so it cannot run ${request.name}`);
    this.child.send(request);
    return this.waitForResponse(timeoutMs);
  }

  kill(): void {
    this.child.kill('SIGKILL');
  }

  private waitForResponse(timeoutMs: number): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.kill();
        this.onResponse?.({ error: new Error(`The worker process did not answer within ${timeoutMs} ms`) });
      }, timeoutMs);
      this.onResponse = (response) => {
        clearTimeout(timer);
        this.onResponse = undefined;
        if ('error' in response) reject(response.error);
        else resolve(response.result);
      };
    });
  }
}

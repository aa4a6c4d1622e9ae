import type { TaskRequest } from '../../worker/messages';
import { WorkerProcess } from '../../worker/WorkerProcess';
import type { TaskRunner } from '../ocrTasks';

interface PoolOptions {
  maxProcessCount: number;
  taskTimeoutMs?: number;
  entryUrl?: URL;
}

interface Task {
  request: TaskRequest;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

interface Job {
  queuedTasks: Task[];
}

const TASK_TIMEOUT_MS = 15_000;
const ENTRY_URL = new URL('processMain.ts', import.meta.url);

/**
 * Spreads the tasks of each job (one photo) over child processes. The oldest job goes first, so one
 * photo uses every idle core, and under load few photos are decoded at once.
 */
export class ProcessPool {
  readonly maxProcessCount: number;
  private readonly processes = new Set<WorkerProcess>();
  /** In order of arrival. */
  private readonly jobs = new Set<Job>();

  private constructor(private readonly options: PoolOptions) {
    this.maxProcessCount = options.maxProcessCount;
  }

  /** Resolves when the first process is ready. The others start when tasks first have to wait. */
  static async start(options: PoolOptions): Promise<ProcessPool> {
    const pool = new ProcessPool(options);
    await pool.startProcess().ready;
    return pool;
  }

  /** The job lasts until `signal` aborts, which rejects its unfinished tasks with `signal.reason`. */
  openJob(signal: AbortSignal): TaskRunner {
    const job: Job = { queuedTasks: [] };
    const tasks: Task[] = [];
    this.jobs.add(job);
    signal.addEventListener('abort', () => {
      this.jobs.delete(job);
      for (const task of tasks) task.reject(signal.reason);
    });

    const runTask = (name: string, ...args: unknown[]): Promise<unknown> =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const task = { request: { name, args }, resolve, reject };
        tasks.push(task);
        job.queuedTasks.push(task);
        this.dispatchTasks();
      });
    return runTask as TaskRunner;
  }

  async close(): Promise<void> {
    this.jobs.clear();
    for (const ocrProcess of this.processes) ocrProcess.kill();
    await Promise.all([...this.processes].map(({ exited }) => exited));
  }

  private startProcess(): WorkerProcess {
    const ocrProcess = new WorkerProcess(this.options.entryUrl ?? ENTRY_URL, [String(this.maxProcessCount)]);
    this.processes.add(ocrProcess);
    // A process that fails to start also exits, which is handled below.
    ocrProcess.ready.then(
      () => this.dispatchTasks(),
      () => undefined,
    );
    ocrProcess.exited.then(() => {
      this.processes.delete(ocrProcess);
      this.dispatchTasks();
    });
    return ocrProcess;
  }

  private findQueuedJob(): Job | undefined {
    return [...this.jobs].find(({ queuedTasks }) => queuedTasks.length > 0);
  }

  private dispatchTasks(): void {
    for (const ocrProcess of this.processes) {
      const task = ocrProcess.isIdle && this.findQueuedJob()?.queuedTasks.shift();
      if (!task) continue;
      ocrProcess
        .run(task.request, this.options.taskTimeoutMs ?? TASK_TIMEOUT_MS)
        .then(task.resolve, task.reject)
        .then(() => this.dispatchTasks());
    }
    while (this.findQueuedJob() && this.processes.size < this.maxProcessCount) this.startProcess();
  }
}

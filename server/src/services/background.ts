import type { Logger } from '../config/logger';

/** Work that no reply waits for, but a clean shutdown does. */
export class Background {
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: Logger) {}

  run(name: string, work: Promise<void>): void {
    const task = work
      .catch((error: unknown) => this.log.error({ error }, `${name} failed`))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  async finish(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}

/** Runs tasks one after another, in call order. A failure rejects only its own promise. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}

/** Returns a function that runs tasks one at a time, in the order of the calls. A rejection stops no later task. */
export function createTaskQueue() {
    let lastTask: Promise<unknown> = Promise.resolve();

    return function enqueueTask<Value>(runTask: () => Promise<Value>): Promise<Value> {
        const result = lastTask.then(runTask);
        lastTask = result.catch(() => undefined);
        return result;
    };
}

/** For background work whose failure must not block the app. */
export function logFailure(taskName: string, task: Promise<unknown>): Promise<unknown> {
    return task.catch((error: unknown) => console.warn(`Task failed: task=${taskName} error=${String(error)}`));
}

type Command = () => unknown;

/** Runs navigation commands in sequence, because iOS drops a presentation that starts during another transition. */
export function createCommandQueue() {
    const pendingKeys = new Set<string>();
    let lastCommand: Promise<unknown> = Promise.resolve();
    let isCancelled = false;

    function enqueue(command: Command): void {
        lastCommand = lastCommand
            .then(() => (isCancelled ? undefined : command()))
            .catch((error: unknown) => console.error('Navigation command failed', error));
    }

    return {
        enqueue,
        /** Ignores `command` while another command with the same `key` is waiting or running. */
        enqueueOnce(key: string, command: Command): void {
            if (!pendingKeys.has(key)) {
                pendingKeys.add(key);
                enqueue(command);
                enqueue(() => pendingKeys.delete(key));
            }
        },
        /** Discards all commands that have not started, including later ones. */
        cancel(): void {
            isCancelled = true;
        },
    };
}

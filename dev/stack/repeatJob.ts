/** Runs `job` now and then `intervalMs` after each run ends, so runs never overlap. Returns a function to stop it. */
export function repeatJob(job: () => Promise<void>, intervalMs: number): () => void {
    let isStopped = false;
    let timer: NodeJS.Timeout | undefined;

    async function runAndReschedule(): Promise<void> {
        try {
            await job();
        } catch (error) {
            console.error('A scheduled job failed:', error);
        }
        if (!isStopped) {
            timer = setTimeout(runAndReschedule, intervalMs);
        }
    }

    void runAndReschedule();
    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
}

import type {Dependencies} from '../core/Dependencies';

/** Runs once a minute. Runs can overlap or be cut short, so a job is idempotent and finds its own remaining work. */
export type Job = (dependencies: Dependencies) => Promise<void>;

/** Jobs by the name under which their failures are logged. */
export type Jobs = Record<string, Job>;

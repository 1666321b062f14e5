/** How far long work has come within its present stage. */
export type Progress = { stage: string; percent: number };

/** The user's side of long work: a way to see it and a way to stop it. */
export type Watch = { signal?: AbortSignal; onProgress?(progress: Progress): void };

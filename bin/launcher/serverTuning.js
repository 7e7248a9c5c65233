/**
 * How a server's Node is started. Left alone on a machine with plenty of memory, V8 keeps 128 MB for new objects
 * and lets the heap grow fourfold between collections, and glibc keeps each thread's password and photo buffers.
 */
export const serverTuning = {
  flags: ['--max-semi-space-size=8', '--heap-growing-percent=40'],
  environment: { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '262144' },
};

// The package is held at 1.5.0, which has no types: 1.6.0 crashes Node 20 on import.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on the open file, unless another holds one. */
  export function tryLock(fd: number): boolean;
}

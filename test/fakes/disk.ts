/** The storage that the database, photos and exports share. Writes fail while `isFull` is set. */
export interface FakeDisk {
  isFull: boolean;
}

export function assertDiskHasSpace(disk: FakeDisk): void {
  if (disk.isFull) throw new Error('ENOSPC: No space left on device');
}

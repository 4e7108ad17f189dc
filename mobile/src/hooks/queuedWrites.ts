// What screens may know of a queued write. There is no React here, so the words for writes run on Node too.
export { readOutline, type Names } from '@/src/offline/store/outline';
export type { PendingWrite, StoredQueue, UnreadableWrite } from '@/src/offline/store/queue';
export type { Judged, Step } from '@/src/offline/conflicts';
export type { RecordSet } from '@/src/offline/store/recordSet';

import type { Device } from '@/lib/ports/device';
import type { RecordStore } from '@/lib/ports/recordStore';
import type { Drafts } from './drafts';
import type { FileKeeper } from './fileKeeper';

/** What an action works with. Each action takes it as its first argument. */
export type Services = { device: Device; store: RecordStore; files: FileKeeper; drafts: Drafts };

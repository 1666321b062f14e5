// The state of the imaginary phone that all the doubles share. Each test starts with a new one.

export const DOCUMENTS = 'file:///app/documents';
export const CACHE = 'file:///app/cache';

function newPhone() {
  return {
    documents: DOCUMENTS,
    files: new Map<string, Uint8Array>(),
    folders: new Set([DOCUMENTS, CACHE]),
    openHandles: 0,
    /** Bytes that can still be written. */
    room: 50e9,
    /** What the system says is free, when that is not the truth. */
    reportedRoom: undefined as number | null | undefined,
    /** Runs before each step that changes the disk, and may throw in its place. */
    beforeDiskStep: (_step: string, _uri: string) => {},

    locale: { decimalSeparator: '.', digitGroupingSeparator: ',', currencyCode: 'KRW' },
    firstWeekday: 1,
    ticks: 0,

    camera: { status: 'undetermined', answer: 'granted', exists: true },
    /** What the user picks next, in turn. An empty queue is a cancel; a promise keeps the picker open. */
    picks: [],
    pendingPick: undefined,
    isPickerOpen: false,
    closePicker: () => {},
    pickerLaunches: 0,
    liveImageObjects: 0,

    /** The files that the user chooses next, as `{ name, content }`, in the manner of `picks`. */
    documentPicks: [],
    isChoosingDocument: false,
    /** What reached the share sheet, as `{ uri, mimeType }`. */
    shares: [],
    /** A promise here keeps the share sheet open. */
    shareSheet: undefined,
    isSharing: false,

    library: { access: 'undetermined', answer: 'all', assets: [], listeners: new Set<() => void>() },
  };
}

export const phone = newPhone();

export function resetPhone() {
  for (const key of Object.keys(phone)) delete phone[key];
  Object.assign(phone, newPhone());
}

/** The files under the app's document folder, by relative path. */
export function documentFiles(folder = '') {
  const prefix = `${phone.documents}/`;
  return [...phone.files.keys()]
    .filter((uri) => uri.startsWith(prefix + folder))
    .map((uri) => uri.slice(prefix.length))
    .sort();
}

export function readDocument(path) {
  const bytes = phone.files.get(`${phone.documents}/${path}`);
  return bytes && Buffer.from(bytes).toString();
}

export function putFile(uri, content) {
  phone.files.set(uri, new Uint8Array(Buffer.from(content)));
  phone.folders.add(uri.slice(0, uri.lastIndexOf('/')));
}

export function putDocument(path, content) {
  putFile(`${phone.documents}/${path}`, content);
}

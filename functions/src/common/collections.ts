import type { Device } from '@varco/domain/access/device';
import type { Presence } from '@varco/domain/access/presence';
import type { Reader } from '@varco/domain/access/reader';
import type { Centre } from '@varco/domain/accounts/centre';
import type { Member } from '@varco/domain/accounts/member';
import type { MemberSearchFields } from '@varco/domain/accounts/memberSearch';
import type { User } from '@varco/domain/accounts/user';
import type { Booking, BookingNotice } from '@varco/domain/lessons/booking';
import type { Lesson } from '@varco/domain/lessons/lesson';
import type { Exercise } from '@varco/domain/training/exercise';
import type { Programme } from '@varco/domain/training/programme';
import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import type { Caller } from './context';
import { RefusalError } from './RefusalError';

export type UserDocument = Omit<User, 'id'>;

export interface MemberDocument extends Omit<Member, 'id' | 'createdAt'>, MemberSearchFields {
  createdAt: Timestamp;
  /** Includes the active device, the pending one, and all that count towards the daily limit. */
  recentDeviceIds: string[];
}

export interface DeviceDocument extends Omit<
  Device,
  'id' | 'createdAt' | 'activatedAt' | 'disabledAt'
> {
  createdAt: Timestamp;
  activatedAt: Timestamp | null;
  disabledAt: Timestamp | null;
  /** False for an applicant's device, which `linkMember` activates and staff need not list. */
  isRegisteredAfterLink: boolean;
}

interface PresenceDocument extends Omit<Presence, 'id' | 'at'> {
  at: Timestamp;
  /** The commit time, which the app's download cursor follows. */
  syncedAt: Timestamp;
}

/** Keyed by device id. Never deleted, or a reader that polls for changes would miss the revocation. */
interface CredentialDocument extends Pick<Device, 'centreId' | 'deviceCode'> {
  /** Absent, like `secretHash`, once the member's account has been deleted. */
  memberId?: string;
  secretHash?: string;
  /** True while both the device and its member are active. */
  isActive: boolean;
  /** The commit time of the last write, which the access list cursor follows. */
  changedAt: Timestamp;
}

/** Keyed by centre and normalized card number, which makes the number unique in its centre. */
export interface CardNumberDocument {
  centreId: string;
  memberId: string;
}

/** Keyed by reader id. Separate from the reader, so that a poll notifies no member's listener. */
export interface ReaderTokenDocument {
  centreId: string;
  tokenHash: string;
  /** The user id of the staff account that received the token. */
  issuedBy: string;
  issuedAt: Timestamp;
  lastPolledAt: Timestamp | null;
}

interface LessonDocument extends Omit<Lesson, 'id' | 'startAt'> {
  startAt: Timestamp;
}

interface BookingDocument extends Omit<
  Booking,
  'id' | 'createdAt' | 'startAt' | 'endAt' | 'notice'
> {
  createdAt: Timestamp;
  startAt: Timestamp;
  endAt: Timestamp;
  notice: { kind: BookingNotice['kind']; previousStartAt: Timestamp; createdAt: Timestamp } | null;
}

/** Keyed by member or centre id. Separate from both, so that taking the lock notifies no listener. */
interface LockDocument {
  lockedAt: Timestamp;
}

interface ProgrammeDocument extends Omit<Programme, 'id' | 'updatedAt'> {
  updatedAt: Timestamp;
}

/** Keyed by member id. Names the programme activated last, the only one that can be active. */
interface ProgrammeActivationDocument {
  programmeId: string;
}

/** Keyed by user id. Exists from the start of an account's deletion until its last step. */
interface AccountDeletionDocument {
  startedAt: Timestamp;
}

interface DocumentsByCollection {
  accountDeletions: AccountDeletionDocument;
  bookings: BookingDocument;
  cardNumbers: CardNumberDocument;
  centreLocks: LockDocument;
  centres: Omit<Centre, 'id'>;
  credentials: CredentialDocument;
  deletedReaders: Pick<Reader, 'centreId'>;
  devices: DeviceDocument;
  exercises: Omit<Exercise, 'id'>;
  lessons: LessonDocument;
  memberLocks: LockDocument;
  members: MemberDocument;
  presences: PresenceDocument;
  programmeActivations: ProgrammeActivationDocument;
  programmes: ProgrammeDocument;
  readers: Omit<Reader, 'id'>;
  readerTokens: ReaderTokenDocument;
  users: UserDocument;
}

/** Only the server writes these collections, so their documents are typed without being parsed. */
export function getCollection<Name extends keyof DocumentsByCollection>(
  firestore: Firestore,
  name: Name,
): CollectionReference<DocumentsByCollection[Name], DocumentsByCollection[Name]> {
  type Document = DocumentsByCollection[Name];
  return firestore.collection(name) as CollectionReference<Document, Document>;
}

/**
 * Returns the data of a document in the caller's centre that, if the caller is a member, belongs to
 * no other member. Any other document is refused like a missing one, so its existence stays hidden.
 */
export function getAccessibleData<Data extends { centreId: string; memberId?: string }>(
  snapshot: DocumentSnapshot<Data>,
  caller: Caller,
): Data {
  const data = snapshot.data();
  const isOwnedByAnother = data?.memberId !== undefined && data.memberId !== caller.userId;
  if (data?.centreId !== caller.centreId || (caller.role === 'member' && isOwnedByAnother)) {
    throw new RefusalError('notFound', `path=${snapshot.ref.path}: no such document`);
  }
  return data;
}

/** For a document whose id the caller chose. Refuses an id that another centre uses. */
export function assertOverwritable<Data extends { centreId: string }>(
  snapshot: DocumentSnapshot<Data>,
  caller: Caller,
): void {
  if (snapshot.exists) getAccessibleData(snapshot, caller);
}

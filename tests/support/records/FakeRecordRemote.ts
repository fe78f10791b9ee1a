import { isLaterVersion } from '@varco/domain/common/recordVersion';

const PAGE_SIZE = 2;

/** An in-memory server on which the last edit wins. Its methods are Jest mocks. */
export class FakeRecordRemote {
  documentsById = new Map();
  writeCount = 0;

  writeRecord = (record) => {
    const serverRecord = this.documentsById.get(record.id)?.record;
    if (!isLaterVersion(record, serverRecord)) return serverRecord;
    this.writeCount += 1;
    this.documentsById.set(record.id, { record, syncedAt: this.writeCount });
    return record;
  };

  readPage = (cursor) => {
    const startTime = cursor?.syncedAt.seconds ?? 0;
    const documents = [...this.documentsById.values()]
      .filter(({ syncedAt }) => syncedAt > startTime)
      .sort((first, second) => first.syncedAt - second.syncedAt)
      .slice(0, PAGE_SIZE);
    const seconds = documents.at(-1)?.syncedAt ?? startTime;
    return {
      records: documents.map(({ record }) => record),
      cursor: { syncedAt: { seconds, nanoseconds: 0 }, id: null },
      hasMore: documents.length === PAGE_SIZE,
    };
  };

  listRecords = () => [...this.documentsById.values()].map(({ record }) => record);

  uploadRecord = jest.fn(async (record) => this.writeRecord(record));

  downloadPage = jest.fn(async (cursor) => this.readPage(cursor));
}

/** The server handles the next call of `remoteMethod` at once, but replies only when told to. */
export function deferNextReply(remoteMethod) {
  const handleRequest = remoteMethod.getMockImplementation();
  let sendReply;
  const replySignal = new Promise((resolve) => (sendReply = resolve));
  remoteMethod.mockImplementationOnce(async (request) => {
    const response = await handleRequest(request);
    await replySignal;
    return response;
  });
  return sendReply;
}

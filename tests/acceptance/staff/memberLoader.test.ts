import { MAX_CAPACITY } from '@varco/domain/lessons/lesson';

import { createMemberLoader } from '@/api/memberLoader';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { signInClient } from '@/tests/support/testClients';

describe('createMemberLoader', () => {
  it('loads MAX_CAPACITY ids, with null for each missing member', async () => {
    const centre = await createCentreFixture();
    const { userId } = await createMemberAccount(centre, { name: 'Giulia Rinaldi' });
    const missingIds = Array.from({ length: MAX_CAPACITY - 1 }, (_, index) => `missing-${index}`);
    const loadMembers = createMemberLoader(await signInClient(centre.staff), centre.id);

    const membersById = await loadMembers([...missingIds, userId]);

    expect(membersById.get(userId)).toMatchObject({ name: 'Giulia Rinaldi' });
    expect(missingIds.filter((memberId) => membersById.get(memberId) !== null)).toEqual([]);
  });
});

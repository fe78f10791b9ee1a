import { setTimeout as delayExecution } from 'node:timers/promises';

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import * as badgeHook from '@/hooks/badge/useBadge';
import { setAppState } from '@/tests/support/appState';
import {
  createBadgeScenario,
  findNearestReaderRow,
  findToast,
  getRecipientNames,
  launchBadge,
  pressOpen,
} from '@/tests/support/badgeScenario';

describe('the reader list', () => {
  it('keeps its order when another reader becomes the nearest', async () => {
    const { transport, turnstile } = await launchBadge();
    transport.setRssi(turnstile.bleName, -50);
    await findNearestReaderRow('Pool turnstile');
    const [firstRow, secondRow] = screen.getAllByLabelText(/Signal \d of 4/);
    expect(firstRow).toHaveTextContent(/Main entrance/);
    expect(secondRow).toHaveTextContent(/Pool turnstile/);
  });

  it('shows a stronger unregistered reader but sends it no packet', async () => {
    const { transport, door } = await launchBadge();
    transport.addReader({ bleName: 'OTHER-GYM', verifyPacket: jest.fn() }, -40);
    await screen.findByText('Not at your centre');
    await pressOpen();
    expect(getRecipientNames(transport)).toEqual([door.bleName]);
  });

  it('sends no packet for a tap on a reader that fell out of range', async () => {
    const { transport, turnstile } = await launchBadge();
    transport.setRssi(turnstile.bleName, -95);
    // In the same tick, because the row is removed when its signal expires.
    fireEvent.press(screen.getByLabelText(/^Pool turnstile/));
    await findToast('No reader');
    expect(transport.sentPackets).toEqual([]);
  });

  it('renders at most 4 times a second under 50 advertisements a second', async () => {
    const { transport, door } = await launchBadge();
    const useBadgeSpy = jest.spyOn(badgeHook, 'useBadge');
    const startTime = performance.now();
    for (let index = 0; index < 150; index += 1) {
      transport.setRssi(door.bleName, -50 - (index % 23));
      await delayExecution(20);
    }
    const elapsedSeconds = (performance.now() - startTime) / 1000;
    expect(useBadgeSpy).toHaveBeenCalled();
    expect(useBadgeSpy.mock.calls.length / elapsedSeconds).toBeLessThanOrEqual(4);
  });
});

describe('the scan', () => {
  let activeScans;

  beforeEach(async () => {
    const { phone, transport } = await createBadgeScenario();
    const startScan = transport.startScan.bind(transport);
    activeScans = new Set();
    jest.spyOn(transport, 'startScan').mockImplementation((observer) => {
      const stopScan = startScan(observer);
      activeScans.add(observer);
      return () => {
        activeScans.delete(observer);
        stopScan();
      };
    });
    await phone.launchApp();
    await findNearestReaderRow();
  });

  it('stops in the background', async () => {
    await setAppState('background');
    expect(activeScans.size).toBe(0);
  });

  it('restarts in the foreground', async () => {
    await setAppState('background');
    await setAppState('active');
    expect(activeScans.size).toBe(1);
  });

  it('stops after the grace period when another tab takes the focus', async () => {
    await userEvent.press(screen.getByRole('tab', { name: 'Lessons' }));
    await waitFor(() => expect(activeScans.size).toBe(0));
  });
});

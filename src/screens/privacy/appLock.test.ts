import { createTestServices } from '../../../test/createTestServices';
import { createAppLock } from './appLock';

const flushPromises = () => new Promise(setImmediate);

/** Starts a lock whose prompts and share sheets stay open until the test answers them. */
function startLock({ isInitiallyLocked = false, platform = 'android' } = {}) {
  const services = createTestServices();
  const prompts = [];
  services.authenticator.authenticate = () => new Promise((resolve, reject) => prompts.push({ resolve, reject }));
  services.fileExchange.shareFile = () => new Promise(() => {});
  const appLock = createAppLock(services, {
    isInitiallyLocked,
    doSystemScreensCauseBackground: platform === 'android',
  });
  appLock.start();

  return {
    appLock,
    prompts,
    clock: services.clock,
    setForeground: services.setForeground,
    async answerPrompt(result) {
      prompts.at(-1).resolve(result);
      await flushPromises();
    },
    leaveFor(minuteCount) {
      services.setForeground(false);
      services.clock.advanceBy(minuteCount * 60_000);
      services.setForeground(true);
    },
  };
}

it.each([
  ['success', 'unlocked'],
  ['unavailable', 'unlocked'],
  ['canceled', 'locked'],
  ['failed', 'failed'],
])('after the result %s at start, it is %s', async (result, status) => {
  const { appLock, answerPrompt } = startLock({ isInitiallyLocked: true });

  await answerPrompt(result);

  expect(appLock.getStatus()).toBe(status);
});

it('can prompt again after the authenticator rejects', async () => {
  const { appLock, prompts, answerPrompt } = startLock({ isInitiallyLocked: true });
  prompts[0].reject(new Error('The sensor is busy'));
  await flushPromises();

  appLock.unlock();
  await answerPrompt('success');

  expect(appLock.getStatus()).toBe('unlocked');
});

it('is locked after a long absence when the prompt succeeded as the user left', async () => {
  const { appLock, answerPrompt, setForeground, clock } = startLock({ isInitiallyLocked: true });
  setForeground(false);
  await answerPrompt('success');

  clock.advanceBy(60 * 60_000);
  setForeground(true);

  expect(appLock.getStatus()).toBe('locked');
});

it('locks on entering the background, without a prompt', () => {
  const { appLock, prompts, setForeground } = startLock();

  setForeground(false);

  expect([appLock.getStatus(), prompts.length]).toEqual(['locked', 0]);
});

it('prompts once on return', () => {
  const { prompts, leaveFor } = startLock();

  leaveFor(0);

  expect(prompts).toHaveLength(1);
});

describe.each([
  ['success', 'unlocked'],
  ['canceled', 'locked'],
])("when Android's passcode screen ends with %s", (result, status) => {
  it('does not prompt again if the app returns before the result', async () => {
    const { appLock, prompts, leaveFor, answerPrompt } = startLock({ isInitiallyLocked: true });

    leaveFor(0);
    await answerPrompt(result);

    expect([appLock.getStatus(), prompts.length]).toEqual([status, 1]);
  });

  it('does not prompt again if the app returns after the result', async () => {
    const { appLock, prompts, setForeground, answerPrompt } = startLock({ isInitiallyLocked: true });

    setForeground(false);
    await answerPrompt(result);
    setForeground(true);

    expect([appLock.getStatus(), prompts.length]).toEqual([status, 1]);
  });
});

describe('with the share sheet open', () => {
  it.each([
    ['android', 2, 'unlocked', 0],
    ['android', 3, 'locked', 1],
    ['android', -5, 'locked', 1],
    ['ios', 0, 'locked', 1],
  ])('on %s, after %i minutes away, it is %s', (platform, minuteCount, status, promptCount) => {
    const { appLock, prompts, leaveFor } = startLock({ platform });
    void appLock.services.fileExchange.shareFile('exports/backup.zip', 'zip');

    leaveFor(minuteCount);

    expect([appLock.getStatus(), prompts.length]).toEqual([status, promptCount]);
  });

  it('is not unlocked by a short absence once it is locked', async () => {
    const { appLock, leaveFor, answerPrompt } = startLock();
    void appLock.services.fileExchange.shareFile('exports/backup.zip', 'zip');
    leaveFor(10);
    await answerPrompt('canceled');

    leaveFor(0);

    expect(appLock.getStatus()).toBe('locked');
  });
});

it('locks again once the picker has closed', async () => {
  const { appLock, leaveFor } = startLock();
  await appLock.services.photoPicker.pickPhoto('library', 'photos/new.jpg');

  leaveFor(0);

  expect(appLock.getStatus()).toBe('locked');
});

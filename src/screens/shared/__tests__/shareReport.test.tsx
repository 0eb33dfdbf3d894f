import { screen } from '@testing-library/react-native';

import { buildYesterdaySession } from 'test/recordBuilders';
import { openContractionTimer, openKicks, openSettings } from 'test/timerScreens';
import { pressButton } from 'test/userActions';

const SHARE_BUTTON = /^Share a report/;

describe.each([
  ['Kicks', openKicks],
  ['the contraction timer', openContractionTimer],
  ['Settings', openSettings],
])('sharing a report from %s', (_, openScreen) => {
  it('passes one PDF of the current records to the share sheet', async () => {
    const kickSessions = [buildYesterdaySession(10, 20, { note: 'After a walk' })];
    const { files } = await openScreen({ kickSessions });
    await pressButton(SHARE_BUTTON);
    expect(files.sharePdf.mock.calls).toEqual([
      ['tenmoon-report-2026-05-01.pdf', expect.stringContaining('After a walk')],
    ]);
  });

  it('disables the button while the PDF is being printed', async () => {
    const { files } = await openScreen();
    files.sharePdf.mockReturnValue(new Promise(() => {}));
    await pressButton(SHARE_BUTTON);
    expect(screen.getByRole('button', { name: SHARE_BUTTON })).toBeDisabled();
  });

  it('reports a failure and allows another attempt', async () => {
    const { files, dialogs } = await openScreen();
    files.sharePdf.mockRejectedValue(new Error('Printing failed.'));
    await pressButton(SHARE_BUTTON);
    expect(dialogs.showMessage.mock.lastCall[0].title).toBe('The report couldn’t be shared');
    expect(screen.getByRole('button', { name: SHARE_BUTTON })).toBeEnabled();
  });
});

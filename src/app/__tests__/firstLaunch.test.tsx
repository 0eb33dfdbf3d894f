import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from 'test/renderApp';
import { enterText, pressButton } from 'test/userActions';

describe('first launch', () => {
  it('opens on the disclaimer', async () => {
    await renderApp();
    expect(screen.getByText('For learning, not medical advice')).toBeOnTheScreen();
  });

  it('opens Dating Setup after the disclaimer is accepted', async () => {
    await renderApp();
    await pressButton('I understand');
    expect(screen.getByText('What do you know so far?')).toBeOnTheScreen();
  });

  it('shows the empty Home when the user goes back from Dating Setup', async () => {
    await renderApp();
    await pressButton('I understand');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Set your dates' })).toBeOnTheScreen();
  });

  it('shows the first result on the third screen', async () => {
    await renderApp();
    await pressButton('I understand');
    await pressButton('Last period');
    await enterText('First day of last period', '2026-01-01');
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });

  it('opens Home on the next launch', async () => {
    const services = await renderApp();
    await pressButton('I understand');
    await restartApp(services);
    expect(screen.getByRole('button', { name: 'Set your dates' })).toBeOnTheScreen();
  });
});

import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/screens/renderApp';
import { openBetForm, openTab, saveBet } from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';

afterEach(() => onlineManager.setOnline(true));

it('acceptance 10: in airplane mode a bet saves and appears in the charts', async () => {
  const services = createTestServices();
  services.networkStatus.isOffline.mockResolvedValue(true);
  onlineManager.setOnline(false);
  const { user } = await renderApp({ services });

  await openBetForm(user);
  await saveBet(user, { stake: '1000', payout: '2500' });
  await openTab(user, 'Analysis');

  expect(await screen.findByLabelText(/It ends at \+1,500 after 1 bet/)).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderAnalysis } from './analysisActions';
import { openTab, pressButton } from './userActions';

/** Launches the app with bets, and opens the dimension of Breakdown with dimensionTitle. */
export async function renderBreakdown(
  dimensionTitle: string,
  bets: Parameters<typeof renderAnalysis>[1],
) {
  const renderResult = await renderAnalysis('Profit', bets);
  await pressButton(renderResult.user, 'Breakdown');
  fireEvent(await screen.findByRole('tab', { name: dimensionTitle }), 'layout', {
    nativeEvent: { layout: { width: 393, height: 600 } },
  });
  await openTab(renderResult.user, dimensionTitle);
  return renderResult;
}

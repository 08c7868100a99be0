import { defineScenario } from '../defineScenario';

defineScenario('date-picker-inline', { bets: [{}] }, async ({ app, page, t }) => {
  await app.tapControl(new RegExp(`^${t('common.period.title')}`));
  await app.tapControl(t('common.period.customRange'), 'radio');
  await app.tapControl(new RegExp(`^${t('common.period.startDate')}:`));
  await page.getByRole('button', { name: 'Previous month' }).waitFor();
});

import type { ScenarioContext } from './defineScenario';

export async function openSetting({ app, t }: ScenarioContext, title: string): Promise<void> {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.tapControl(new RegExp(`^${title},`));
}

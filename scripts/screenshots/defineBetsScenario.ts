import { defineScenario } from './defineScenario';

/** Like defineScenario, with reachState starting on the Bets tab. */
export function defineBetsScenario(
  ...[name, options, reachState]: Parameters<typeof defineScenario>
): void {
  defineScenario(name, options, async (context) => {
    await context.app.tapControl(context.t('common.tabs.Bets'), 'tab');
    await reachState(context);
  });
}

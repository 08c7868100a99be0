import { fireEvent, screen } from '@testing-library/react-native';

import type { IsoDate } from '@/domain/dates';

import { advanceTime, type User } from './renderApp';

type Name = string | RegExp;

export async function pressButton(user: User, name: Name): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function selectOption(user: User, name: Name): Promise<void> {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function openTab(user: User, name: Name): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Replaces the text of the field with label. */
export async function fillField(user: User, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function pickDate(user: User, fieldLabel: string, date: IsoDate): Promise<void> {
  await pressButton(user, new RegExp(`^${fieldLabel}:`));
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
  await advanceTime(0);
}

/** Goes from any tab to the race step for date. */
export async function openRaceDay(user: User, date: IsoDate): Promise<void> {
  await pressButton(user, 'New bet');
  await pickDate(user, 'Race date', date);
}

/** Goes from any tab to the empty bet form of the 2026 Arima Kinen. */
export async function openBetForm(user: User): Promise<void> {
  await openRaceDay(user, '2026-12-27');
  await pressButton(user, /^Arima Kinen, G1/);
}

/** Fills in and saves the open bet form, and waits for the Bets list. */
export async function saveBet(user: User, { stake = '1000', payout = '0' } = {}): Promise<void> {
  await fillField(user, 'Stake', stake);
  await fillField(user, 'Payout', payout);
  await pressButton(user, 'Save');
  await screen.findByRole('tab', { name: 'Bets', selected: true });
}

/** Chooses an option in the period sheet of Home or Bets. */
export async function selectPeriod(user: User, name: string): Promise<void> {
  await pressButton(user, /^Period:/);
  await selectOption(user, name);
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { BetFilter } from '@/domain/bet';
import type { PickedFile } from '@/services/appServices';

import type { EntryStackParams } from './entryRoutes';

/** An additional, removable filter on the Bets list. Its fields override the screen's own. */
export interface BetScope {
  /** The text of the filter chip, in the UI language. */
  label: string;
  filter: BetFilter;
}

export type TabParams = {
  Home: undefined;
  /** With savedBetId, the list clears any filter that hides that bet and scrolls to it. */
  Bets: { scope?: BetScope; savedBetId?: string } | undefined;
  Analysis: undefined;
  Settings: undefined;
};

export type RootStackParams = EntryStackParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Import: { files: PickedFile[] };
  CompleteRaces: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type RootNavigation = StackNavigationProp<RootStackParams>;

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<RootStackParams>
>;

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { Bet, BetFilter, BetType } from '@/domain/bet';
import type { ChosenHorses } from '@/domain/betForm/betFormInput';
import type { IsoDate } from '@/domain/dates';
import type { Race } from '@/domain/race';
import type { HorseSelection } from '@/domain/selection/selection';
import type { PickedFile } from '@/services/appServices';

/** The bets behind a point or row of a report. Its fields override those of the shared filter. */
export interface BetScope {
  /** The title of the list, in the UI language. */
  label: string;
  filter: BetFilter;
}

export interface HorsesParams {
  race: Race;
  betType: BetType;
  selection: HorseSelection | null;
  /** The stake of each combination, when the form's stake came from selection. */
  unitStakeYen: number | null;
  /** The form's stake, when the user entered it or the bet is stored with it. */
  enteredStakeYen: number | null;
}

export type TabParams = {
  Home: undefined;
  Bets: undefined;
  Analysis: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With currentRace, the screen changes the race of the open bet form. It opens on date. */
  ChooseRace: { currentRace?: Race; date?: IsoDate } | undefined;
  /** With race, the screen corrects that custom race. Otherwise it adds one on date. */
  RaceForm: { date: IsoDate; courseId?: string; race?: Race };
  /** With bet, the screen edits it. Otherwise it adds one. */
  BetForm: { race: Race; bet?: Bet; chosenHorses?: ChosenHorses };
  Horses: HorsesParams;
  DrillDown: BetScope;
  Import: { files: PickedFile[] };
  AboutImporting: undefined;
  Breakdown: undefined;
  CompleteRaces: undefined;
  Results: undefined;
  Budget: undefined;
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

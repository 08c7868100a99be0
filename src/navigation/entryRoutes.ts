export type EntryStackParams = {
  ChooseRace: undefined;
  EditBet: { betId: string };
};

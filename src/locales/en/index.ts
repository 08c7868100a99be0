import { aboutImporting } from './aboutImporting';
import { account } from './account';
import { analysis } from './analysis';
import { betForm } from './betForm';
import { bets } from './bets';
import { common } from './common';
import { csv } from './csv';
import { entry } from './entry';
import { filter } from './filter';
import { horses } from './horses';

export const en = {
  aboutImporting,
  account,
  analysis,
  betForm,
  bets,
  common,
  csv,
  entry,
  filter,
  horses,
};

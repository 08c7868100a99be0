import { aboutImporting } from './aboutImporting';
import { account } from './account';
import { analysis } from './analysis';
import { betForm } from './betForm';
import { bets } from './bets';
import { breakdown } from './breakdown';
import { budget } from './budget';
import { common } from './common';
import { csv } from './csv';
import { csvFile } from './csvFile';
import { entry } from './entry';
import { filter } from './filter';
import { home } from './home';
import { horses } from './horses';
import { results } from './results';

export const ja = {
  aboutImporting,
  account,
  analysis,
  betForm,
  bets,
  breakdown,
  budget,
  common,
  csv,
  csvFile,
  entry,
  filter,
  home,
  horses,
  results,
};

import { account } from './account';
import { analysis } from './analysis';
import { bets } from './bets';
import { common } from './common';
import { csv } from './csv';
import { entry } from './entry';

export const ja = { account, analysis, bets, common, csv, entry };

import fc from 'fast-check';

import { formatExportFile } from '@/csv/exportFile';
import { listMasterRaces } from '@/domain/masterData';
import { ignoreProgress } from '@/domain/progress';
import { answerMatches, readContents } from '@test/csv/csvPipeline';
import { bettorArbitrary, formatFile } from '@test/import/simulatedBettor';

import { createRowBet } from './importFile';
import { createImportPreview, NO_ANSWERS } from './importPreview';

const MASTER_RACES = listMasterRaces().filter(({ date }) => /^(2026-12-27|2027-01-10)/.test(date));

const RACE_ANSWERS = { ...NO_ANSWERS, races: { '2027-fairy-stakes': 11 } };

/** An account in memory, whose user knows which real tickets each row and bet stands for. */
function createAccount() {
  let records = { races: MASTER_RACES, bets: [] };
  let fileCount = 0;
  const ticketsById = new Map();
  const listTickets = (bets) => bets.flatMap(({ id }) => ticketsById.get(id));

  function getCorrectAnswer({ rows, bets }) {
    const [rowTickets, betTickets] = [listTickets(rows), listTickets(bets)];
    const formatTickets = (tickets) =>
      tickets
        .map((ticket) => JSON.stringify(ticket))
        .sort()
        .join();
    const haveSameSource = rowTickets.every((ticket) => betTickets.includes(ticket));
    return haveSameSource && formatTickets(rowTickets) === formatTickets(betTickets)
      ? 'same'
      : 'separate';
  }

  async function importText(text, lines, answerMatch = getCorrectAnswer) {
    if (lines.length === 0) {
      return;
    }
    const file = { ...(await readContents([text]))[0], id: fileCount++ };
    expect(file.invalidRows).toEqual([]);
    file.validRows.forEach((row, index) =>
      ticketsById.set(createRowBet(file.id, row, '').id, lines[index].tickets),
    );
    const preview = await createImportPreview([file], records, RACE_ANSWERS, ignoreProgress);
    const draft = { files: [file], stored: records, answers: RACE_ANSWERS, preview };
    records = (await answerMatches(draft, answerMatch)).preview.result;
  }

  return {
    getBets: () => records.bets,
    importFile: (file) => importText(formatFile(file), file.lines),
    /** Adds the lines whose tickets the account lacks, as the bet form would: with no matching. */
    logManually: (log) => {
      const knownTickets = listTickets(records.bets);
      const lines = log.lines.filter(({ tickets }) => !knownTickets.includes(tickets[0]));
      return importText(formatFile({ ...log, lines }), lines, () => 'separate');
    },
    createExport: async (language) => ({
      text: await formatExportFile(records, language, ignoreProgress),
      lines: records.bets.map((bet) => ({ tickets: listTickets([bet]) })),
    }),
    restore: ({ text, lines }) => importText(text, lines),
  };
}

const stepsArbitrary = fc
  .tuple(
    fc.shuffledSubarray(['manual', 'jra', 'restore'], { minLength: 3 }),
    fc.array(fc.constantFrom('jra', 'restore'), { maxLength: 2 }),
  )
  .map((steps) => steps.flat());

it('stores each ticket exactly once, in any order of sources, with correct answers', async () => {
  const property = fc.asyncProperty(
    bettorArbitrary,
    stepsArbitrary,
    fc.boolean(),
    fc.constantFrom('en', 'ja'),
    async (bettor, steps, hasOldPhoneImported, language) => {
      const oldPhone = createAccount();
      await oldPhone.logManually(bettor.oldPhoneLog);
      if (hasOldPhoneImported) {
        await oldPhone.importFile(bettor.jraFile);
      }
      const backup = await oldPhone.createExport(language);
      const phone = createAccount();
      const actions = {
        manual: () => phone.logManually(bettor.newPhoneLog),
        jra: () => phone.importFile(bettor.jraFile),
        restore: () => phone.restore(backup),
      };

      for (const step of steps) {
        await actions[step]();
      }

      const storedTickets = phone
        .getBets()
        .map((bet) =>
          [
            bet.betType,
            bet.stakeYen + bet.refundYen,
            bet.refundYen,
            bet.payoutYen,
            bet.isPending,
          ].join(),
        );
      const expectedTickets = bettor.tickets.map((ticket) =>
        [ticket.betType, ticket.grossStakeYen, ticket.refundYen, ticket.payoutYen, false].join(),
      );
      expect(storedTickets.sort()).toEqual(expectedTickets.sort());
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 300 });
}, 120_000);

import { addTestBet, createTestDatabase, listAllBets } from '@test/database/testDatabase';

import { hasBets, listBetPages, listBets } from './betQueries';
import { deleteBet } from './betWrites';

let database;
let timeMs;

beforeEach(async () => {
  timeMs = 1000;
  database = await createTestDatabase({ getTimeMs: () => timeMs });
});
afterEach(() => database.close());

async function addBetsWithNotes(notes, raceId = '2026-arima-kinen') {
  for (const note of notes) {
    await addTestBet(database, { note, raceId });
  }
}

function getNotes(bets) {
  return bets.map((bet) => bet.note);
}

async function listNotesByPage(filter, limit) {
  const pages = [];
  let cursor = null;
  do {
    const page = await listBets(database, filter, { cursor, limit });
    pages.push(getNotes(page.bets));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('the order of listBets', () => {
  it('puts the later race date first, whenever the bet was created', async () => {
    await addBetsWithNotes(['december'], '2026-arima-kinen');
    timeMs = 2000;
    await addBetsWithNotes(['november'], '2026-japan-cup');

    expect(getNotes(await listAllBets(database))).toEqual(['december', 'november']);
  });

  it('puts the later createdAt first within a date', async () => {
    await addBetsWithNotes(['later']);
    timeMs = 500;
    await addBetsWithNotes(['earlier']);

    expect(getNotes(await listAllBets(database))).toEqual(['later', 'earlier']);
  });

  it('puts the later insertion first within a createdAt', async () => {
    await addBetsWithNotes(['first', 'second']);

    expect(getNotes(await listAllBets(database))).toEqual(['second', 'first']);
  });
});

describe('the pages of listBets', () => {
  it('returns one empty page when there are no bets', async () => {
    expect(await listNotesByPage({}, 2)).toEqual([[]]);
  });

  it('returns each bet once when all share a createdAt', async () => {
    await addBetsWithNotes(['1', '2', '3', '4', '5']);

    expect(await listNotesByPage({}, 2)).toEqual([['5', '4'], ['3', '2'], ['1']]);
  });

  it('returns no cursor after a last page that is full', async () => {
    await addBetsWithNotes(['1', '2']);

    expect(await listNotesByPage({}, 2)).toEqual([['2', '1']]);
  });

  it('stays within the date range on every page', async () => {
    await addBetsWithNotes(['before'], '2026-japanese-derby');
    await addBetsWithNotes(['1', '2'], '2026-japan-cup');
    await addBetsWithNotes(['3', '4', '5'], '2026-arima-kinen');
    await addBetsWithNotes(['after'], '2026-tokyo-daishoten');
    const dateRange = { startDate: '2026-11-01', endDate: '2026-12-28' };

    expect(await listNotesByPage({ dateRange }, 2)).toEqual([['5', '4'], ['3', '2'], ['1']]);
  });

  it('repeats no bet when one is added between two pages', async () => {
    await addBetsWithNotes(['1', '2', '3']);
    const firstPage = await listBets(database, {}, { limit: 2 });
    await addBetsWithNotes(['4']);

    const secondPage = await listBets(database, {}, { cursor: firstPage.nextCursor, limit: 2 });

    expect(getNotes(secondPage.bets)).toEqual(['1']);
  });

  it('skips no bet when the one at the cursor is deleted', async () => {
    await addBetsWithNotes(['1', '2']);
    const { bets, nextCursor } = await listBets(database, {}, { limit: 1 });
    await deleteBet(database, bets[0].id);

    const secondPage = await listBets(database, {}, { cursor: nextCursor, limit: 1 });

    expect(getNotes(secondPage.bets)).toEqual(['1']);
  });
});

describe('hasBets', () => {
  it('is false for a new account', async () => {
    expect(await hasBets(database)).toBe(false);
  });

  it('is true after the first bet', async () => {
    await addTestBet(database);

    expect(await hasBets(database)).toBe(true);
  });
});

describe('listBetPages', () => {
  beforeEach(() => addBetsWithNotes(['1', '2', '3', '4', '5']));

  it('stops at pageCount pages', async () => {
    const pages = await listBetPages(database, {}, { limit: 2, pageCount: 2 });

    expect(pages.map((page) => getNotes(page.bets))).toEqual([
      ['5', '4'],
      ['3', '2'],
    ]);
  });

  it('continues from the cursor of any page to the last bet', async () => {
    const [{ nextCursor }] = await listBetPages(database, {}, { limit: 2, pageCount: 2 });

    const pages = await listBetPages(database, {}, { cursor: nextCursor, limit: 2, pageCount: 3 });

    expect(pages.map((page) => getNotes(page.bets))).toEqual([['3', '2'], ['1']]);
  });
});

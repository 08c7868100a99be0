import { readCells, readCsv } from '@test/csv/readCsv';

describe('the bet type', () => {
  it.each([
    ['bracket_quinella', 'bracket_quinella'],
    ['Quinella Place', 'quinella_place'],
    ['TRIFECTA', 'trifecta'],
    ['枠複', 'bracket_quinella'],
    ['枠連複', 'bracket_quinella'],
    ['馬複', 'quinella'],
    ['馬連複', 'quinella'],
    ['普通馬複', 'quinella'],
    ['馬連単', 'exacta'],
    ['ﾜｲﾄﾞ', 'quinella_place'],
    ['三連複', 'trio'],
    ['三連単', 'trifecta'],
    ['三連勝複式', 'trio'],
    ['三連勝単式', 'trifecta'],
    ['３連単フォーメーション', 'trifecta'],
    ['枠単', 'bracket_exacta'],
    ['枠連単', 'bracket_exacta'],
    ['ＷＩＮ５', 'win5'],
    ['other', 'other'],
    [null, 'other'],
  ])('%s is read as %s', async (text, betType) => {
    expect((await readCells({ bet_type: text })).validRows).toMatchObject([{ betType, note: '' }]);
  });

  it.each(['単複', '応援馬券', 'トリプル馬単', 'その他'])(
    '%s is other, and starts the note',
    async (name) => {
      const { validRows } = await readCells({ bet_type: name, note: '本命' });

      expect(validRows).toMatchObject([{ betType: 'other', note: `${name} 本命` }]);
    },
  );

  it.each(['馬練', '3連複・単', '単勝＋複勝'])('%s is unknown', async (value) => {
    expect(await readCells({ bet_type: value })).toMatchObject({
      validRows: [],
      invalidRows: [{ value, reason: 'unknownBetType' }],
    });
  });
});

describe('the selection', () => {
  it.each([
    [
      { bet_type: '馬連', 買い目: '3-7' },
      { method: 'single', combinations: [[3, 7]] },
    ],
    [
      { bet_type: '馬連ＢＯＸ', '馬／組番': '01；04；09' },
      { method: 'box', numbers: [1, 4, 9] },
    ],
    [
      { bet_type: null, 式別買い目: 'ﾜｲﾄﾞ 4-8' },
      { method: 'single', combinations: [[4, 8]] },
    ],
    [{ 買い目: 'ドウデュース' }, { method: 'text', text: 'ドウデュース' }],
    [{ 買い目: '' }, null],
    [{ 買い目: '―' }, null],
    [{ bet_type: '単勝 通常' }, null],
  ])('of %j is %j, and stays out of the note', async (cells, selection) => {
    const { validRows } = await readCells({ ...cells, note: '本線' });

    expect(validRows).toMatchObject([{ selection, note: '本線' }]);
  });

  it('may be text of 2,000 characters', async () => {
    expect((await readCells({ 買い目: 'あ'.repeat(2000) })).validRows).toHaveLength(1);
  });

  it('is too long as text of 2,001 characters', async () => {
    expect((await readCells({ 買い目: 'あ'.repeat(2001) })).invalidRows).toMatchObject([
      { field: 'selection', reason: 'tooLong' },
    ]);
  });
});

describe('the note', () => {
  it('may have 200 emoji', async () => {
    expect((await readCells({ note: '🐎'.repeat(200) })).validRows).toHaveLength(1);
  });

  it('is too long with 201 characters', async () => {
    expect((await readCells({ note: 'あ'.repeat(201) })).invalidRows).toMatchObject([
      { field: 'note', reason: 'tooLong' },
    ]);
  });

  it('joins the columns that are added to it', async () => {
    const { validRows } = await readCsv(
      '日付,理由,購入額,払戻,天気,騎手\n2026/12/27,内枠,100,0,,武豊',
      {
        fields: ['date', 'note', 'stake', 'payout', 'note', 'note'],
      },
    );

    expect(validRows).toMatchObject([{ note: '内枠 武豊' }]);
  });
});

describe('the date', () => {
  it.each([
    ['2025-02-30', 'notADate'],
    ['2027-01-11', 'futureDate'],
    ['6/1/2025', 'ambiguousDate'],
    ['', 'required'],
  ])('%j is rejected with the reason %s', async (value, reason) => {
    expect(await readCells({ date: value })).toMatchObject({
      validRows: [],
      invalidRows: [{ value, reason }],
    });
  });

  it.each(['日', '日曜日', '(日)', 'Sun', '', '祝'])(
    '2026-12-27 fits the weekday %j',
    async (weekday) => {
      expect((await readCells({ 曜日: weekday })).validRows).toHaveLength(1);
    },
  );

  it('2026-12-27 does not fit the weekday 土', async () => {
    expect((await readCells({ 曜日: '土' })).invalidRows).toMatchObject([
      { value: '土', reason: 'wrongWeekday' },
    ]);
  });

  it('is read in the chosen order when the file leaves it unclear', async () => {
    const { validRows } = await readCsv('date,stake,payout\n6/1/2025,100,0', {
      dateOrder: 'dayFirst',
    });

    expect(validRows).toMatchObject([{ race: { date: '2025-01-06' } }]);
  });

  it('is read in the order that the file settles, whatever was chosen before', async () => {
    const { validRows } = await readCsv('date,stake,payout\n6/1/2025,100,0\n12/28/2025,100,0', {
      dateOrder: 'dayFirst',
    });

    expect(validRows.map(({ race }) => race.date)).toEqual(['2025-06-01', '2025-12-28']);
  });
});

describe('on iOS, where NFKC leaves half-width kana decomposed', () => {
  const { normalize } = String.prototype;

  beforeEach(() => {
    jest.spyOn(String.prototype, 'normalize').mockImplementation(function (form) {
      return normalize.call(this, form === 'NFKC' ? 'NFKD' : form);
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [{ bet_type: 'ﾜｲﾄﾞ' }, { betType: 'quinella_place' }],
    [{ payout: 'ﾊｽﾞﾚ' }, { payoutYen: 0 }],
    [{ surface: 'ﾀﾞｰﾄ' }, { race: { surface: 'dirt' } }],
    [{ bet_type: '馬連ﾎﾞｯｸｽ', 買い目: '1.4.9' }, { selection: { method: 'box' } }],
    [
      { date: '2026-11-29', course: null, race_name: 'ｼﾞｬﾊﾟﾝｶｯﾌﾟ' },
      { race: { courseId: 'tokyo' } },
    ],
  ])('%j is read as %j', async (cells, row) => {
    expect((await readCells(cells)).validRows).toMatchObject([row]);
  });
});

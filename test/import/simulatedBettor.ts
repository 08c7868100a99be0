import fc from 'fast-check';

import { JRA_HEADER } from '@test/csv/csvPipeline';

interface Race {
  date: string;
  course: string;
  raceNumber: number;
  /** What the bettor calls it. Several races of the card are named 2歳未勝利. */
  name: string;
}

interface Ticket {
  race: Race;
  betType: 'win' | 'quinella';
  horses: number[];
  grossStakeYen: number;
  refundYen: number;
  payoutYen: number;
}

/** A CSV row, and the real tickets that it stands for. */
interface Line {
  text: string;
  tickets: Ticket[];
}

interface SimulatedFile {
  header: string;
  lines: Line[];
}

const RACES: Race[] = [
  { date: '2026-12-27', course: '中山', raceNumber: 1, name: '2歳未勝利' },
  { date: '2026-12-27', course: '中山', raceNumber: 2, name: '未勝利戦' },
  { date: '2026-12-27', course: '中山', raceNumber: 11, name: '有馬記念' },
  { date: '2026-12-27', course: '阪神', raceNumber: 7, name: '阪神の条件戦' },
  { date: '2027-01-10', course: '中山', raceNumber: 10, name: '準メイン' },
  { date: '2027-01-10', course: '中山', raceNumber: 11, name: 'フェアリーS' },
];

/** In every race horses 1 and 2 come first and second, and horse 9 is scratched. */
const PURCHASES = {
  win: [
    { horses: [1], odds: 3.8, refundShare: 0 },
    { horses: [3], odds: 0, refundShare: 0 },
    { horses: [4], odds: 0, refundShare: 0 },
    { horses: [9], odds: 0, refundShare: 1 },
  ],
  quinella: [
    { horses: [1, 2], odds: 12.4, refundShare: 0 },
    { horses: [1, 3], odds: 0, refundShare: 0 },
    { horses: [3, 9], odds: 0, refundShare: 1 },
    { horses: [1, 2, 9], odds: 4, refundShare: 2 / 3 },
    { horses: [3, 4, 9], odds: 0, refundShare: 2 / 3 },
  ],
};

const LOG_HEADER = 'date,course,race_name,bet_type,stake,refund,payout,selection,status,note';
const JRA_TYPE_NAMES = { win: '単勝', quinella: '馬連' };

/** Few stakes, so that tickets often share one, and often add up to another. */
const purchaseArbitrary = fc.record({
  purchaseIndex: fc.nat(),
  grossStakeYen: fc.constantFrom(300, 600, 900),
});

/** The tickets of one race and type, and the style in which the bettor logs them. */
const ticketGroupArbitrary = fc.record({
  race: fc.constantFrom(...RACES),
  betType: fc.constantFrom('win' as const, 'quinella' as const),
  onlinePurchases: fc.array(purchaseArbitrary, { minLength: 1, maxLength: 3 }),
  hasEqualTickets: fc.boolean(),
  style: fc.constantFrom('selection', 'selectionInNote', 'noSelection', 'total'),
  raceStyle: fc.constantFrom('number', 'name'),
  isPending: fc.boolean(),
  loggedOn: fc.subarray(['oldPhone', 'newPhone']),
  paperPurchase: fc.option(purchaseArbitrary, { freq: 2 }),
  paperLoggedOn: fc.subarray(['oldPhone', 'newPhone'], { minLength: 1 }),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type TicketGroup = ValueOf<typeof ticketGroupArbitrary>;

function createTicket(
  { race, betType }: TicketGroup,
  { purchaseIndex, grossStakeYen }: ValueOf<typeof purchaseArbitrary>,
): Ticket {
  const purchases = PURCHASES[betType];
  const {
    horses = [],
    odds = 0,
    refundShare = 0,
  } = purchases[purchaseIndex % purchases.length] ?? {};
  const refundYen = Math.round(grossStakeYen * refundShare);
  return {
    race,
    betType,
    horses,
    grossStakeYen,
    refundYen,
    payoutYen: Math.round(grossStakeYen * odds),
  };
}

function formatHorses({ horses }: Ticket): string {
  return horses.length === 3 ? `BOX ${horses.join(';')}` : horses.join('-');
}

function createJraLine(ticket: Ticket): Line {
  const { race, betType, horses, grossStakeYen, payoutYen, refundYen } = ticket;
  const isBox = horses.length === 3;
  const cells = [
    ...[race.date.replaceAll('-', ''), '0001', '01', race.course, '日', race.raceNumber],
    JRA_TYPE_NAMES[betType] + (isBox ? 'ＢＯＸ' : ''),
    horses.map((horse) => `0${horse}`).join(isBox ? '；' : '―'),
    ...[grossStakeYen, '―', '―', payoutYen, refundYen],
  ];
  return { text: cells.join(), tickets: [ticket] };
}

function createLogLine(group: TicketGroup, tickets: Ticket[]): Line {
  const { race, betType, style, raceStyle, isPending } = group;
  const sumAmounts = (field: 'grossStakeYen' | 'refundYen' | 'payoutYen') =>
    tickets.reduce((sum, ticket) => sum + ticket[field], 0);
  const horses = tickets.map(formatHorses).join(' ');
  const cells = [
    ...[race.date, race.course, raceStyle === 'name' ? race.name : `${race.raceNumber}R`, betType],
    sumAmounts('grossStakeYen'),
    ...(isPending ? [0, 0] : [sumAmounts('refundYen'), sumAmounts('payoutYen')]),
    style === 'selection' ? horses : '',
    isPending ? '未確定' : '',
    style === 'selectionInNote' ? horses : '',
  ];
  return { text: cells.join(), tickets };
}

/**
 * Returns the tickets of group and their lines. Two tickets with no selection on one race never
 * share a stake, because then not even the bettor could say which of them a row is.
 */
function simulateTicketGroup(group: TicketGroup) {
  const { style, loggedOn } = group;
  const purchases = group.onlinePurchases
    .filter(
      (purchase, index, all) =>
        style !== 'noSelection' ||
        all.findIndex((other) => other.grossStakeYen === purchase.grossStakeYen) === index,
    )
    .map((purchase) => createTicket(group, purchase));
  const onlineTickets = group.hasEqualTickets ? purchases.concat(purchases.slice(-1)) : purchases;
  const isTotal = style === 'total';
  const raceStyle = isTotal ? 'number' : group.raceStyle;
  const onlineLines = (isTotal ? [onlineTickets] : onlineTickets.map((ticket) => [ticket])).map(
    (tickets) => createLogLine({ ...group, raceStyle }, tickets),
  );

  const hasOnlineSelections = style.startsWith('selection') && raceStyle === 'number';
  const canAddPaper = hasOnlineSelections || loggedOn.length === 0;
  const paperTickets =
    group.paperPurchase && canAddPaper ? [createTicket(group, group.paperPurchase)] : [];
  const paperLines = paperTickets.map((ticket) =>
    createLogLine({ ...group, style: 'noSelection', isPending: false }, [ticket]),
  );

  const listLines = (phone: string) => [
    ...(group.paperLoggedOn.some((other) => other === phone) ? paperLines : []),
    ...(loggedOn.some((other) => other === phone) ? onlineLines : []),
  ];
  return { onlineTickets, paperTickets, listLines };
}

/** Two race days of one bettor: every ticket, JRA's file of the online ones, and two phones' logs. */
export const bettorArbitrary = fc
  .uniqueArray(ticketGroupArbitrary, {
    minLength: 1,
    maxLength: 8,
    selector: ({ race, betType }) => `${RACES.indexOf(race)} ${betType}`,
  })
  .map((groups) => {
    const results = groups.map(simulateTicketGroup);
    const createLog = (phone: string): SimulatedFile => ({
      header: LOG_HEADER,
      lines: results.flatMap(({ listLines }) => listLines(phone)),
    });
    const onlineTickets = results.flatMap((result) => result.onlineTickets);
    return {
      tickets: onlineTickets.concat(results.flatMap((result) => result.paperTickets)),
      jraFile: { header: JRA_HEADER, lines: onlineTickets.map(createJraLine) },
      oldPhoneLog: createLog('oldPhone'),
      newPhoneLog: createLog('newPhone'),
    };
  });

export function formatFile({ header, lines }: SimulatedFile): string {
  return [header, ...lines.map((line) => line.text)].join('\r\n');
}

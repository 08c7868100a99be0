export const BET_HEADERS = ['date', 'course', 'race_name', 'bet_type', 'stake', 'payout', 'note'];
/** Appended when the master data cannot supply the details of some bet's race. */
export const RACE_DETAIL_HEADERS = ['race_number', 'surface', 'distance_m', 'grade'];

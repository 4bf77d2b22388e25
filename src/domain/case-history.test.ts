import { applyCaseListOverrides, formatCaseTitle, getHistoryRows } from './case-history';

const createItem = (id, startedAtMs) => ({ id, startedAtMs, label: null });
const getIds = (items) => items.map(({ id }) => id);
const STORED_ITEMS = [createItem('newer', 300), createItem('older', 100)];

function applyOverride(id, item, hasNextPage = false) {
  return applyCaseListOverrides(STORED_ITEMS, new Map([[id, item]]), hasNextPage);
}

test('titles a case with its local day and 24-hour time', () => {
  expect(formatCaseTitle(Date.parse('2027-01-10T02:05:00Z'))).toBe('Sat, Jan 9 · 21:05');
});

test('an override replaces the stored item', () => {
  const editedItem = { ...STORED_ITEMS[1], label: 'Ward 4' };

  expect(applyOverride('older', editedItem)).toEqual([STORED_ITEMS[0], editedItem]);
});

test('a null override removes the stored item', () => {
  expect(getIds(applyOverride('newer', null))).toEqual(['older']);
});

test('a case that is not stored is inserted by its start time', () => {
  expect(getIds(applyOverride('new', createItem('new', 200)))).toEqual(['newer', 'new', 'older']);
});

test('an override beyond the loaded pages is omitted', () => {
  expect(applyOverride('oldest', createItem('oldest', 50), true)).toEqual(STORED_ITEMS);
});

test('an override older than every stored case follows the last page', () => {
  expect(getIds(applyOverride('oldest', createItem('oldest', 50))).at(-1)).toBe('oldest');
});

test('each local month of each year gets one heading', () => {
  const rows = getHistoryRows([
    createItem('first', Date.parse('2027-01-01T00:00:00-05:00')),
    createItem('second', Date.parse('2026-12-31T23:59:00-05:00')),
    createItem('third', Date.parse('2026-12-01T00:00:00-05:00')),
    createItem('fourth', Date.parse('2025-12-15T12:00:00-05:00')),
  ]);

  expect(rows.map((row) => row.title ?? row.item.id)).toEqual([
    'January 2027',
    'first',
    'December 2026',
    'second',
    'third',
    'December 2025',
    'fourth',
  ]);
});

import assert from 'node:assert/strict';
import { sameValue, stampOf } from '@meters/core';
import { stateOf } from '../../src/stores/rows/record';
import { CellRows, cellsOf } from './cells';

const isFuture = (text) => typeof text === 'string' && /^203\d-.*Z$/.test(text);

const futureFieldOf = ({ fields, updatedAt, deletedAt }) =>
  Object.entries({ updatedAt, deletedAt, ...fields }).find(([, value]) => isFuture(value))?.[0];

/** What one device saved under a clock that ran years ahead. It enters the books once the app has stamped it afresh. */
export function createFutureChanges(books) {
  const waiting = { all: new CellRows(), meant: new CellRows() };
  return {
    /** Says whether the change is such a one. */
    take({ table, id, ...change }, isMeant) {
      if (!futureFieldOf(change)) return false;
      for (const book of isMeant ? ['all', 'meant'] : ['all']) waiting[book].merge(`${table}/${id}`, cellsOf(change));
      return true;
    },

    /** Call it after each save. Only the times are taken from the app: every other value must be what the user saved. */
    settle({ records }) {
      for (const [book, rows] of Object.entries(waiting)) {
        for (const [key, cells] of rows) {
          const [table, id] = key.split('/');
          const state = stateOf(table, records.held(table, id).record);
          if (futureFieldOf(state)) continue;
          const stored = { ...state.fields, deletedAt: state.deletedAt };
          const restamped = Object.entries(cells).map(([field, { value, stamp }]) => {
            // An undo can bring back a future time under a true stamp. That stamp counts if a later edit came first.
            const isReplaced = isFuture(value) ? !stored[field] : !sameValue(value, stored[field]);
            if (isReplaced && !isFuture(stamp)) return [field, { value, stamp }];
            assert.ok(!isFuture(value) || stored[field], `${field} of ${key} is lost`);
            return [field, { value: isFuture(value) ? stored[field] : value, stamp: stampOf(state, field) }];
          });
          books[book].merge(key, Object.fromEntries(restamped));
          rows.delete(key);
        }
      }
    },
  };
}

export function checkNothingIsFromTheFuture(onServer) {
  for (const [key, state] of Object.entries(onServer)) assert.equal(futureFieldOf(state), undefined, key);
}

import { isPlainObject } from 'es-toolkit';
import type { FilledMangoQuery } from 'rxdb';

import type { SqlValue } from '../../device/sqlite';
import type { TableLayout } from './tableLayout';

export interface SqlFragment {
  sql: string;
  params: SqlValue[];
}

type Selector = Record<string, unknown>;

// RxDB adds this field to every query. The tables hold no deleted document, so it is ignored.
const DELETED_FIELD = '_deleted';

// IS and IS NOT treat NULL as a value, as Mango does.
const COMPARISON_OPERATORS: Record<string, string> = {
  $eq: 'IS',
  $ne: 'IS NOT',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

function getColumnExpression(layout: TableLayout, field: string): string {
  if (field === 'id' || layout.columns.includes(field)) return `"${field}"`;
  throw new Error(`field "${field}" is not a column of table "${layout.name}"`);
}

function joinFragments(fragments: SqlFragment[], operator: 'AND' | 'OR'): SqlFragment {
  if (fragments.length === 0) return { sql: operator === 'AND' ? 'TRUE' : 'FALSE', params: [] };
  return {
    sql: `(${fragments.map(({ sql }) => sql).join(` ${operator} `)})`,
    params: fragments.flatMap(({ params }) => params),
  };
}

function translateComparison(column: string, operator: string, operand: unknown): SqlFragment {
  if (operator === '$in') {
    const values = operand as SqlValue[];
    const sql = `${column} IN (SELECT value FROM json_each(?))`;
    return {
      sql: values.includes(null) ? `(${sql} OR ${column} IS NULL)` : sql,
      params: [JSON.stringify(values)],
    };
  }
  const sqlOperator = COMPARISON_OPERATORS[operator];
  if (!sqlOperator) throw new Error(`query operator "${operator}" is not supported`);
  return { sql: `${column} ${sqlOperator} ?`, params: [operand as SqlValue] };
}

export function translateSelector(layout: TableLayout, selector: Selector): SqlFragment {
  const fragments = Object.entries(selector).flatMap(([field, condition]) => {
    if (field === DELETED_FIELD) return [];
    if (field === '$and' || field === '$or') {
      const branches = (condition as Selector[]).map((branch) => translateSelector(layout, branch));
      return joinFragments(branches, field === '$and' ? 'AND' : 'OR');
    }
    const operations = isPlainObject(condition) ? condition : { $eq: condition };
    return Object.entries(operations).map(([operator, operand]) =>
      translateComparison(getColumnExpression(layout, field), operator, operand),
    );
  });
  return joinFragments(fragments, 'AND');
}

/** Translates a Mango query on column fields to the clauses that follow `FROM table`. */
export function translateQuery<Document>(
  layout: TableLayout,
  query: FilledMangoQuery<Document>,
): SqlFragment {
  const where = translateSelector(layout, query.selector);
  const order = query.sort
    .flatMap((sortPart) => Object.entries(sortPart))
    .filter(([field]) => field !== DELETED_FIELD)
    .map(([field, direction]) => {
      return `${getColumnExpression(layout, field)} ${direction === 'desc' ? 'DESC' : 'ASC'}`;
    });
  return {
    sql: `WHERE ${where.sql} ORDER BY ${order.join(', ')} LIMIT ? OFFSET ?`,
    params: [...where.params, query.limit ?? -1, query.skip],
  };
}

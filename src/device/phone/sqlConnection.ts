import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '../sqlite';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
    async run(sql, params = []) {
      await database.runAsync(sql, [...params]);
    },
    close: () => database.closeAsync(),
  };
}

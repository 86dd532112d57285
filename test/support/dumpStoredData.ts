async function dumpTables(selectRows) {
  const tables = await selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = [];
  for (const { name } of tables) rows.push(...(await selectRows(`SELECT * FROM "${name}"`)));
  return rows;
}

/** Every row of every table in the ledger and the capture queue, as one string. */
export async function dumpStoredData({ database, session }) {
  return JSON.stringify([
    await database.read((reader) => dumpTables(reader.selectRows)),
    await session.withCaptureFile((connection) => dumpTables(connection.all)),
  ]);
}

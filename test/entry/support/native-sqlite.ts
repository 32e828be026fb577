import { Platform } from "react-native";
import type { SqlValue } from "../../../src/device";
import { connectTo } from "../../support/sqlite";
import { phone } from "./phone";

/** iOS binds every number as a REAL, also a whole one. */
const asBound = (sql: string, params: SqlValue[]) => {
  let next = 0;
  const place = () => (typeof params[next++] === "number" ? "(? + 0.0)" : "?");
  return Platform.OS === "ios" ? sql.replace(/\?/g, place) : sql;
};

class NativeStatement {
  sql = "";
  rest: SqlValue[][] = [];

  async runAsync({ connection }: NativeDatabase, bound: Record<number, SqlValue>) {
    const params = Object.values(bound);
    const [firstRowValues = [], ...rest] = await connection.query(asBound(this.sql, params), params);
    this.rest = rest;
    return { firstRowValues };
  }
  async getAllAsync() {
    return this.rest.splice(0);
  }
  async getColumnNamesAsync() {
    return [];
  }
  async finalizeAsync() {}
}

class NativeDatabase {
  connection = connectTo(phone.sqlite!);

  async initAsync() {}
  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }
  execAsync(sql: string) {
    return this.connection.execute(sql);
  }
  closeAsync() {
    return this.connection.close();
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/SQLite",
  ensureDatabasePathExistsAsync: async () => undefined,
};

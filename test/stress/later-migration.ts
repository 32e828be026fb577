/** A migration as a later version might bring: it rebuilds a table that others link to, with one more column. */
export const REBUILD_PIPES = `
  create table new_pipes as select *, null as finish from pipes;
  drop table pipes;
  alter table new_pipes rename to pipes;
  create unique index pipes_by_id on pipes (id);
  create index pipes_by_name on pipes (name_key)`;

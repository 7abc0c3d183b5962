import type { Model, Optional } from 'sequelize';

/** A model instance with these columns, of which `Defaulted` may be left out when creating it. */
export type Row<Columns extends object, Defaulted extends keyof Columns = never> = Columns &
  Model<Columns, Optional<Columns, Defaulted>>;

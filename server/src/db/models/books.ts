import type { Sequelize } from 'sequelize';

export function defineBookModels(_sequelize: Sequelize) {
  return {};
}

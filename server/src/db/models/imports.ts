import type { Sequelize } from 'sequelize';

export function defineImportModels(_sequelize: Sequelize) {
  return {};
}

import type { Sequelize } from 'sequelize';

export function defineReaderDataModels(_sequelize: Sequelize) {
  return {};
}
